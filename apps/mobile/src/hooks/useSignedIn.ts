import { use } from 'react';

import type { SignedIn } from '@/store/signedIn';
import { SignedInContext } from '@/store/SignedInContext';

/** For everything behind the sign-in guard. */
export function useSignedIn(): SignedIn {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error('Nobody is signed in on this route');
  return signedIn;
}
