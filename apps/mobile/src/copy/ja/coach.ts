import type { coach as english } from '../en/coach';
import type { Translated } from '../translated';

export const coach: Translated<typeof english> = {
  title: 'コーチのコメント',
};
