import type { coach as english } from '../en/coach';
import type { Translated } from '../translated';

export const coach: Translated<typeof english> = {
  title: 'コーチのコメント',
  fromCoach: 'コーチから',
  line: 'コーチ：{{comment}}',
  onItsWay: 'コメントを準備しています',
  tones: { praise: '好調です', advice: 'アドバイス' },
  byModel: 'AIが作成しました',
  showNewest: '最新のコメントを見る',
  noneFor: '{{night}}のコメントは見つかりませんでした。',
  emptyTitle: 'コメントはまだありません',
  empty: 'マットレスで眠ると、起きたあとにコーチからコメントが届きます。',
  notMedical: 'コメントは一般的なアドバイスであり、医学的な診断や助言ではありません。',
};
