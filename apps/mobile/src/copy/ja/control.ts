import type { control as english } from '../en/control';
import type { Translated } from '../translated';

export const control: Translated<typeof english> = {
  title: '操作',
};
