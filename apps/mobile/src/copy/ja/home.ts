import type { home as english } from '../en/home';
import type { Translated } from '../translated';

export const home: Translated<typeof english> = {
  title: 'ホーム',
  online: 'マットレス：オンライン',
  offline: 'マットレス：オフライン',
  unknown: 'マットレスの状態を確認できません',
  // Word joiners keep the label with its time when the line wraps.
  seen: '{{status}}・最\u2060終\u2060通\u2060信\u00a0{{when}}',
  inBed: 'おやすみなさい',
  resting: 'お休み中のようです',
  waking: '起きる時間です',
  away: '{{date}}まで\n不在の予定です',
  reportLater: 'レポートは、起きたあとに届きます。',
  reportGrows: 'このあと眠った分は、起きてからレポートに加わります。',
  bedtime: {
    by: '{{time}}までに横になると、目標の{{goal}}に届きそうです。',
    asUsual: 'いつもの時刻に休めば、目標の{{goal}}に届きそうです。',
    now: '今から休むと、{{duration}}ほど眠れそうです。',
    whenSleepy: '眠くなってから横になり、毎日同じ時刻に起きるのがおすすめです。',
    whenSleepyOnShifts: '眠くなってから横になるのがおすすめです。',
  },
  turnIn: {
    ready: 'そろそろお休みになりますか',
    settling: 'やさしい動きで、眠りをお手伝いします。',
    warming: 'ベッドを温めています。',
    warmingUntil: '{{time}}までベッドを温めています。',
    moving: '{{program}}モーションが作動中です。',
    movingUntil: '{{program}}モーションは{{time}}まで続きます。',
    warm: '今すぐヒーターをつける',
    start: '入眠モーションを始める',
  },
  control: '操作',
  report: 'レポート',
  schedules: '予約',
};
