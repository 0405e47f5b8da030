import type { control as english } from '../en/control';
import type { Translated } from '../translated';

export const control: Translated<typeof english> = {
  title: '操作',
  motion: 'モーション',
  program: 'プログラム',
  programs: { relax: 'リラックス', onset: '入眠', stretch: 'ストレッチ' },
  intensity: '強さ',
  moving: '{{program}}・強さ{{intensity}}',
  still: '停止中',
  stopMotion: 'モーションを止める',
  heater: 'ヒーター',
  level: '温度レベル',
  heating: 'オン・レベル{{level}}',
  off: 'オフ',
  endsAt: '{{time}}に自動で止まります',
  waiting: 'マットレスの応答を待っています',
  timeout: 'マットレスから応答がありませんでした',
  failed: 'マットレスで実行できませんでした',
  blocked: {
    mattressOffline: 'マットレスがオフラインのため操作できません。電源とWi-Fiをご確認ください。',
    phoneOffline: 'インターネットにつながると、操作できるようになります。',
    serverUnreachable: 'サーバーにつながると、操作できるようになります。',
  },
  ringing: 'アラームが鳴っています',
  snoozed: '{{time}}までスヌーズ中です',
  stopAlarm: 'アラームを止める',
  snooze: '{{minutes}}分後にもう一度鳴らす',
};
