import type { common as english } from '../en/common';
import type { Translated } from '../translated';

export const common: Translated<typeof english> = {
  appName: 'スマートマットレス',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  done: '完了',
  loading: '読み込み中',
  openMenu: 'メニューを開く',
  retry: 'もう一度試す',
  save: '保存',
  undo: '元に戻す',
  showPassword: 'パスワードを表示',
  hidePassword: 'パスワードを隠す',
  decrease: '{{label}}を下げる',
  increase: '{{label}}を上げる',
  hour: '時',
  minute: '分',
  sentenceGap: '',
  span: '{{from}}〜{{to}}',
  comma: '、',
  mattressTime: 'マットレスの時刻（{{zone}}）で表示しています。現在は{{time}}です。',
  labelled: '{{label}}：{{value}}',
  score: '睡眠スコア {{score}}点（100点満点）',
  noScore: '睡眠スコアなし',
};
