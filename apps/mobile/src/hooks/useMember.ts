import { use } from 'react';

import type { Member } from '@/store/member';
import { MemberContext } from '@/store/MemberContext';

/** For everything behind the sign-in guard. */
export function useMember(): Member {
  const member = use(MemberContext);
  if (!member) throw new Error('Only a signed-in route has a member');
  return member;
}
