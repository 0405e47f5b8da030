import { createContext } from 'react';

import type { SignedIn } from './signedIn';

export const SignedInContext = createContext<SignedIn | null>(null);
