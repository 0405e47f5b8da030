import type { savings as english } from '../en/savings';
import type { Translated } from '../translated';

export const savings: Translated<typeof english> = {
  title: '睡眠貯金',
};
