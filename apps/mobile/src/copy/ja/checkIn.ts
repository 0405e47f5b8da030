import type { checkIn as english } from '../en/checkIn';
import type { Translated } from '../translated';

export const checkIn: Translated<typeof english> = {
  title: '朝のチェックイン',
};
