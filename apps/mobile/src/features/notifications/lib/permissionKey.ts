import { LOCAL } from '@/store/queryKeys';

export const PERMISSION_KEY = [LOCAL, 'notificationPermission'] as const;
