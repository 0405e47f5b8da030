import { MAX_SCHEDULES_PER_TYPE, MAX_WISHES } from '@smart-mattress/domain';

import type { errors as english } from '../en/errors';
import type { Translated } from '../translated';

export const errors: Translated<typeof english> = {
  title: 'うまくいきませんでした',
  network: 'サーバーに接続できません。通信環境をご確認のうえ、もう一度お試しください。',
  notStored: 'スマートフォンに保存できませんでした。空き容量をご確認ください。',
  invalid_request: '入力内容を受け付けられませんでした。ご確認のうえ、もう一度お試しください。',
  unauthenticated: 'もう一度ログインしてください。',
  wrong_credentials: 'メールアドレスまたはパスワードが正しくありません。',
  membership_required: 'ご利用には会員プランへのご加入が必要です。',
  not_found: '見つかりませんでした。すでに削除されている可能性があります。',
  no_mattress: 'マットレスがまだ連携されていません。',
  already_linked: 'このマットレスは、すでに別のアカウントと連携されています。',
  has_mattress: 'すでにマットレスを連携しています。連携の解除は「設定」から行えます。',
  already_registered: 'このマットレスは登録済みです。',
  not_linked: 'このマットレスは、まだアカウントと連携されていません。',
  command_in_flight: '前の操作を反映しています。少しお待ちください。',
  mattress_offline: 'マットレスがオフラインです。電源とWi-Fiをご確認ください。',
  stale_edit: '別のスマートフォンで変更されています。内容をご確認のうえ、もう一度お試しください。',
  deleted: 'すでに削除されています。',
  too_large: 'データが大きすぎるため、送信できませんでした。',
  wrong_code:
    'シリアル番号またはペアリングコードが正しくありません。コントローラーの表示をご確認ください。',
  schedule_limit: `アラームとヒーター予約は、それぞれ${MAX_SCHEDULES_PER_TYPE}件が上限です。どれかを削除すると、新しく追加できます。`,
  schedule_duplicate: '同じ曜日・時刻の予約がすでにあります。',
  heater_overlaps_alarm:
    'ヒーターの運転中にアラームが鳴る設定になっています。どちらかの時刻をずらすと保存できます。',
  zone_drops_run:
    'そのタイムゾーンでは、今日の予約の時刻がすでに過ぎています。先に時刻を変えるか、スキップしてください。',
  not_supported: 'この機能を使うには、マットレスのソフトウェア更新が必要です。',
  wish_limit: `ごほうびは${MAX_WISHES}件まで保存できます。どれかを削除すると、新しく追加できます。`,
  too_many_attempts: '試行回数が上限に達しました。しばらくしてから、もう一度お試しください。',
  internal: 'サーバーで問題が発生しました。しばらくしてから、もう一度お試しください。',
  unavailable: 'ただいまサービスをご利用いただけません。しばらくしてから、もう一度お試しください。',
};
