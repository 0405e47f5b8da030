import type { coach as english } from '../en/coach';
import type { Translated } from '../translated';

export const coach: Translated<typeof english> = {
  title: 'コーチのコメント',
  fromCoach: 'コーチから',
  onItsWay: 'コメントを準備しています',
  tones: { praise: 'よい眠り', advice: 'アドバイス' },
  byModel: 'AIが作成しました',
  showNewest: '最新のコメントを見る',
  noneFor: '{{night}}のコメントは見つかりませんでした。',
  emptyTitle: 'コメントはまだありません',
  empty: '今夜マットレスで眠ると、翌朝コーチからコメントが届きます。',
  notMedical: 'コメントは一般的なアドバイスであり、医学的な診断や助言ではありません。',
};
