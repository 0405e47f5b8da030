import { Redirect } from 'expo-router';
import { use, type ReactElement } from 'react';

import { AccessContext, type Access } from '@/store/access';

const FIRST_ROUTE: Record<Access, string> = {
  signedOut: '/sign-in',
  unknown: '/waiting',
  lapsed: '/membership',
  unlinked: '/link',
  linked: '/',
};

/** A link to nowhere opens the app as a tap on its icon would. */
export function LostScreen(): ReactElement {
  return <Redirect href={FIRST_ROUTE[use(AccessContext)]} />;
}
