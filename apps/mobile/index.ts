import 'expo-router/entry';

import { startSession } from '@/store/session';

// Storage opens while the router is being built, not after.
void startSession();
