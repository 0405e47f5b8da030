import type { link as english } from '../en/link';
import type { Translated } from '../translated';

export const link: Translated<typeof english> = {
  title: 'マットレスの登録',
};
