import type { link as english } from '../en/link';
import type { Translated } from '../translated';

export const link: Translated<typeof english> = {
  title: 'マットレスの連携',
  intro: 'コントローラーの電源を入れてWi-Fiに接続すると、ペアリングコードが表示されます。',
  serial: 'シリアル番号',
  serialHint: 'コントローラーに記載の英数字12桁',
  serialInvalid: 'シリアル番号は英数字12桁で入力してください。',
  code: 'ペアリングコード',
  codeHint: 'コントローラーに表示される数字6桁',
  codeInvalid: 'ペアリングコードは数字6桁で入力してください。',
  submit: '連携する',
  linked: 'マットレスを連携しました',
  alreadyLinked:
    'このマットレスは、すでに別のアカウントと連携されています。前の持ち主の方か、メーカーのサポートに解除をご依頼ください。',
  pastReports: 'これまでのレポートを見る',
  unlink: 'マットレスの連携を解除',
  unlinkTitle: '連携を解除しますか',
  unlinkNote:
    'アラームとヒーターの予約は削除されます。レポート、ポイント、コメントはアカウントに残ります。',
  unlinkOffline: 'マットレスがオフラインのため、再接続するまでは設定済みのアラームが鳴ります。',
  unlinkConfirm: '解除する',
};
