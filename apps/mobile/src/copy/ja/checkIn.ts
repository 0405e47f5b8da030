import type { checkIn as english } from '../en/checkIn';
import type { Translated } from '../translated';

export const checkIn: Translated<typeof english> = {
  title: '目覚めの気分はいかがでしたか',
  ratings: {
    '1': 'とてもだるい',
    '2': '少しだるい',
    '3': 'ふつう',
    '4': 'よく休めた',
    '5': 'とてもすっきり',
  },
  option: '{{rating}}・{{feeling}}',
  skip: 'スキップ',
};
