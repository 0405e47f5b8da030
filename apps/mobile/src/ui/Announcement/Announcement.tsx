import type { FC } from 'react';

import type { IAnnouncementProps } from './Announcement.typings';

/** Goes with each live region, for iOS. Android and browsers speak a live region by themselves. */
export const Announcement: FC<IAnnouncementProps> = () => null;
