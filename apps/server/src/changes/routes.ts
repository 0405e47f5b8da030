import type { Handlers } from '../http/addRoutes';
import { waitLimitOf } from '../http/api';
import { waitForChanges } from './service';

export const changeHandlers = {
  'GET /changes': (context, { callerId, query }, reply) =>
    waitForChanges(context, callerId, query.cursor, waitLimitOf(reply, query.wait)),
} satisfies Partial<Handlers>;
