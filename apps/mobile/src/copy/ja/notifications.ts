import type { notifications as english } from '../en/notifications';
import type { Translated } from '../translated';

export const notifications: Translated<typeof english> = {
  title: '通知',
  alarm: {
    label: 'アラーム',
    detail: 'アラームの時刻にお知らせします',
    title: '起きる時間です',
    body: 'マットレスのアラームの時刻になりました。アプリで停止やスヌーズができます。',
  },
  report: {
    label: '新しいレポート',
    detail: 'アプリの使用中にレポートが届いたら、お知らせします',
    title: '睡眠レポートができました',
    body: '{{night}}の睡眠を確認できます。',
  },
  unsent: {
    label: '未送信の変更',
    title: '予約の変更が送信されていません',
    body: 'マットレスにはまだ反映されていません。通信できる場所でアプリを開くと送信します。',
  },
  blocked: 'このアプリの通知がオフになっています',
  allowOnPhone:
    '受け取るには、スマートフォンの設定で「通知」を開いて許可してください。通知がオフでも、マットレスのアラームは鳴ります。',
  allowInBrowser:
    '受け取るには、ブラウザのサイト設定で通知を許可してください。通知がオフでも、マットレスのアラームは鳴ります。',
  openSettings: 'スマートフォンの設定を開く',
};
