import type { home as english } from '../en/home';
import type { Translated } from '../translated';

export const home: Translated<typeof english> = {
  title: 'ホーム',
  online: 'マットレス：オンライン',
  offline: 'マットレス：オフライン',
  unknown: 'マットレスの状態を確認できません',
  // Word joiners keep the label with its time when the line wraps.
  seen: '{{status}}・最\u2060終\u2060通\u2060信\u00a0{{when}}',
  control: '操作',
  report: 'レポート',
  schedules: '予約',
};
