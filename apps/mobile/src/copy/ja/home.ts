import type { home as english } from '../en/home';
import type { Translated } from '../translated';

export const home: Translated<typeof english> = {
  title: 'ホーム',
  online: 'マットレス接続中',
  offline: 'マットレスはオフライン',
  unknown: 'マットレスの状態は不明',
  seen: '{{status}}・最終通信 {{when}}',
  control: '操作',
  report: 'レポート',
  schedules: '予約',
};
