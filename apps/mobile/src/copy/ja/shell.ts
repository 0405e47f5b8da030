import type { shell as english } from '../en/shell';
import type { Translated } from '../translated';

export const shell: Translated<typeof english> = {
  closeMenu: 'メニューを閉じる',
  phoneOffline: 'インターネットに接続されていません',
  serverUnreachable: 'サーバーに接続できません',
  slow: '通信に時間がかかっています',
  partlyFailing: '一部を更新できませんでした',
  showingSaved: '保存済みの内容を表示しています。',
  editsQueued:
    '変更は保存済みですが、まだ送信されていません。アプリの使用中に接続が戻ると、自動で送信します。',
  refused: {
    scheduleEdits: '予約の変更を保存できませんでした',
    deviceEdits: 'マットレスの名前を保存できませんでした',
    away: '不在期間の変更を保存できませんでした',
    accountEdits: '目標の変更を保存できませんでした',
    locale: '言語の設定をアカウントに保存できませんでした',
    checkIns: '目覚めの気分を保存できませんでした',
    corrections: '睡眠の記録の修正を保存できませんでした',
    wishEdits: 'ごほうびの変更を保存できませんでした',
    awayMarks: '外泊の記録を保存できませんでした',
    earlierMattress: '連携が解除されたマットレスへの変更でした。',
  },
  waiting: '接続できると、自動で次の画面に進みます。',
  crashed: 'この画面で問題が起きました',
  crashedHelp: 'アラームや記録に影響はありません。',
  cannotStart: 'アプリを起動できません',
  problems: {
    storage: 'スマートフォンの保存領域を開けませんでした。空き容量をご確認ください。',
    otherTab:
      'ブラウザの保存領域を開けませんでした。ほかのタブで開いている場合は、そちらを閉じてください。プライベートウィンドウでは使えないことがあります。',
    insecurePage:
      'ブラウザの保存領域は、安全なページでのみ使えます。localhost または HTTPS で開いてください。',
    serverAddress:
      '安全なサーバーアドレスが設定されていません。EXPO_PUBLIC_SERVER_URL に https:// のアドレスを指定してビルドしてください。',
    newerData:
      'スマートフォンのデータは新しいバージョンで保存されています。アプリを更新してください。',
  },
};
