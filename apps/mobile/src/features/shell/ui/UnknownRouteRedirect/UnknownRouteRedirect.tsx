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

/** Sends a link to an unknown route to the screen that the app normally starts on. */
export function UnknownRouteRedirect(): ReactElement {
  return <Redirect href={FIRST_ROUTE[use(AccessContext)]} />;
}
