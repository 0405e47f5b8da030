import type { history as english } from '../en/history';
import type { Translated } from '../translated';

export const history: Translated<typeof english> = {
  title: '動作履歴',
  more: 'さらに表示',
  dismiss: '確認しました',
  heading: { alarm: '{{day}} {{time}}・{{name}}', heater: '{{day}} {{time}}まで・{{name}}' },
  rang: {
    untimed: '鳴りました。',
    onTime: '{{time}}に鳴りました。',
    stirring: '体の動きに合わせて、少し早い{{time}}に鳴りました。',
    power: '電源が戻った{{time}}に、遅れて鳴りました。',
    clock: 'マットレスの時計がずれていたため、{{time}}に遅れて鳴りました。',
    lateArrival: '予約がマットレスに届いた{{time}}に、遅れて鳴りました。',
  },
  snoozed_one: 'スヌーズは{{count}}回でした。',
  snoozed_other: 'スヌーズは{{count}}回でした。',
  stillGoing: 'まだ続いています。',
  warming: { timed: '{{from}}から温めています。', untimed: '温めています。' },
  began: { timed: '{{from}}に温め始めました。', untimed: '温め始めました。' },
  warmed: '{{from}}から{{to}}まで温めました。',
  lateHeat: {
    power: '電源が切れていたため、開始が遅れました。',
    clock: 'マットレスの時計がずれていたため、開始が遅れました。',
    lateArrival: '予約がマットレスに届くのが遅れたため、途中からの開始でした。',
  },
  endUnknown: 'その後の状況は、マットレスから届いていません。',
  stopped: { alarm: '{{time}}に止めました。', heater: 'アプリから途中で止めました。' },
  endings: {
    gotUp: 'ベッドを離れたため、{{time}}に止まりました。',
    unanswered: '{{time}}まで応答がありませんでした。',
    emptyBed: 'ベッドに誰もいなかったため、繰り返さずに止まりました。',
    cancelled: '予約が変更されたため、途中で終了しました。',
    earlyAlarm: 'アラームが早めに鳴ったため、途中で終了しました。',
    powerCut: '電源が切れたため、途中で止まりました。',
  },
  unreported: '予約はマットレスに届いていましたが、作動したかどうかは確認できていません。',
  didNotRun: {
    alarm: '{{reason}}ため、鳴りませんでした。',
    heater: '{{reason}}ため、作動しませんでした。',
  },
  reasons: {
    noPower: 'マットレスの電源が切れていた',
    clockJump: 'マットレスの時計が大きく進んだ',
    notReceived: '予約がマットレスに届いていなかった',
    refused: 'マットレスが予約を受け付けなかった',
  },
};
