import { createContext } from 'react';

import type { Member } from './member';

export const MemberContext = createContext<Member | null>(null);
