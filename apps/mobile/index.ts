import 'expo-router/entry';

import { registerBackgroundWork } from '@/providers/backgroundWork';
import { resumeSignIn } from '@/store/auth';

// Storage opens while the router is being built, not after.
void resumeSignIn();
registerBackgroundWork();
