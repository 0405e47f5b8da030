import type { settings as english } from '../en/settings';
import type { Translated } from '../translated';

export const settings: Translated<typeof english> = {
  title: '設定',
  language: '言語',
  mattress: 'マットレス',
  name: '名前',
  nameInvalid: '{{max}}文字以内で名前を入力してください。',
  timeZone: 'タイムゾーン',
  zoneSearch: '都市名または国名',
  zoneNoMatch: '見つかりませんでした。国名や、近くの大きな都市の名前でもお探しいただけます。',
  zoneMore: '{{all}}件のうち、最初の{{shown}}件を表示しています。入力すると絞り込めます。',
  zoneCurrent: '設定中',
  zoneChangeNote:
    'アラームとヒーター予約の時刻はそのままで、このタイムゾーンの時計に合わせて動作します。',
  zoneWeeklyNote:
    '毎週の予約は、現地で本日の時刻を過ぎていれば次回から動作します。これからであれば、すでに動作していても、本日もう一度動作します。',
  zoneChanged: 'タイムゾーンを {{zone}} に変更しました。',
  zoneShift: {
    passedOver: '{{date}}の{{name}}は、現地ではすでに時刻を過ぎているため動作しません。',
    postponed:
      '{{date}}の{{name}}は、現地ではすでに時刻を過ぎているため、次の{{time}}に変わります。',
    repeated: '{{date}}の{{name}}は、現地ではこれからのため、すでに動作していても再び動作します。',
  },
  zoneChooseAnother: 'ほかのタイムゾーンを選ぶ',
  usePhoneZone: 'このスマートフォンと同じ（{{zone}}）にする',
  serial: 'シリアル番号',
  firmware: 'ファームウェア',
  account: 'アカウント',
  version: 'アプリのバージョン {{version}}',
};
