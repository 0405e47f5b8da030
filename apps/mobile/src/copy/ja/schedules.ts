import type { schedules as english } from '../en/schedules';
import type { Translated } from '../translated';

export const schedules: Translated<typeof english> = {
  title: '予約',
};
