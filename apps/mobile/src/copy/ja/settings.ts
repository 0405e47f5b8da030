import type { settings as english } from '../en/settings';
import type { Translated } from '../translated';

export const settings: Translated<typeof english> = {
  title: '設定',
  language: '言語',
  mattress: 'マットレス',
  name: '名前',
  nameInvalid: '{{max}}文字以内で名前を入力してください。',
  timeZone: 'タイムゾーン',
  timeZoneHint: '例：Asia/Tokyo。予約の時刻はそのままで、新しいタイムゾーンの時計で動作します。',
  timeZoneInvalid: 'タイムゾーンが見つかりません。Asia/Tokyo のように入力してください。',
  usePhoneZone: 'このスマートフォンと同じ（{{zone}}）にする',
  serial: 'シリアル番号',
  firmware: 'ファームウェア',
  account: 'アカウント',
};
