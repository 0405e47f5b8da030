import type { home as english } from '../en/home';
import type { Translated } from '../translated';

export const home: Translated<typeof english> = {
  title: 'ホーム',
  online: 'マットレス：オンライン',
  offline: 'マットレス：オフライン',
  unknown: 'マットレスの状態を確認できません',
  seen: '{{status}}・最終接続\u00a0{{when}}',
  control: '操作',
  report: 'レポート',
  schedules: '予約',
};
