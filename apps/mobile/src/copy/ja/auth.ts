import type { auth as english } from '../en/auth';
import type { Translated } from '../translated';

export const auth: Translated<typeof english> = {
  title: 'ログイン',
  welcome: '会員アカウントでご利用ください。',
  email: 'メールアドレス',
  password: 'パスワード',
  emailInvalid: 'メールアドレスを入力してください（例：name@example.com）。',
  passwordMissing: 'パスワードを入力してください。',
  expired: 'もう一度ログインしてください。未送信の変更は、ログイン後に送信します。',
  joinNote: '会員プランへのご加入は、メーカーのウェブサイトで承っています。',
  signOut: 'ログアウト',
  signOutTitle: 'ログアウトしますか',
  signOutAnyway: 'このままログアウト',
  signOutUnsent_one:
    '未送信の変更が{{count}}件あります。ログアウトすると失われ、マットレスの予約は今のままになります。',
  signOutUnsent_other:
    '未送信の変更が{{count}}件あります。ログアウトすると失われ、マットレスの予約は今のままになります。',
  signOutLapsed:
    'このスマートフォンに保存済みのレポートは消去されます。会員プランが有効になると、再びご覧いただけます。',
  lockedOut_one: '試行回数が上限に達しました。{{count}}分後に、もう一度お試しください。',
  lockedOut_other: '試行回数が上限に達しました。{{count}}分後に、もう一度お試しください。',
  pages: {
    join: '会員プランの加入・更新',
    passwordReset: 'パスワードの再設定',
    help: 'ヘルプ・退会の手続き',
    notOpened: 'ページを開けませんでした。アドレスは {{url}} です。',
  },
  membership: {
    title: '会員プランへのご加入が必要です',
    message: 'メーカーのウェブサイトで会員プランにご加入・更新のうえ、再確認してください。',
    recheck: '再確認する',
    stillInactive: '{{email}} の会員プランは、まだ有効になっていません。',
    unsent:
      'マットレスに反映されていない予約の変更があります。会員プランが有効になると送信します。',
    savedReports: '保存済みのレポートを見る',
    alarmsRunning:
      'マットレスに設定済みのアラームとヒーターは、引き続き動作します。連携を解除すると止まります。',
    stopAlarms: '連携を解除してアラームを止める',
  },
};
