import type { shell as english } from '../en/shell';
import type { Translated } from '../translated';

export const shell: Translated<typeof english> = {
  closeMenu: 'メニューを閉じる',
  phoneOffline: 'この端末はオフラインです',
  serverUnreachable: 'サーバーに接続できません',
  slow: '通信に時間がかかっています',
  showingSaved: '保存済みの内容を表示しています。',
  editsQueued: '予約の変更は端末に保存されています。接続が戻りしだい送信します。',
  waiting: '接続できしだい、アプリが開きます。',
  crashed: 'この画面で問題が起きました',
  crashedHelp: 'アラームや記録に影響はありません。',
  cannotStart: 'アプリを起動できません',
  problems: {
    storage: '端末の保存領域を開けませんでした。空き容量をご確認ください。',
    otherTab:
      'ブラウザの保存領域を開けませんでした。ほかのタブで開いている場合は、そちらを閉じてください。プライベートウィンドウでは使えないことがあります。',
    insecurePage:
      'ブラウザの保存領域は、安全なページでのみ使えます。localhost または HTTPS で開いてください。',
    serverAddress:
      '安全なサーバーアドレスが設定されていません。EXPO_PUBLIC_SERVER_URL に https:// のアドレスを指定してビルドしてください。',
    newerData: '端末のデータは新しいバージョンで保存されています。アプリを更新してください。',
  },
};
