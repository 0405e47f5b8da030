import type { Handlers } from '../http/addRoutes';
import { waitLimitOf } from '../http/api';
import { sync } from './service';

export const controllerHandlers = {
  'POST /controller/sync': (context, { mattress, body, query }, reply) =>
    sync(context, mattress!, body, waitLimitOf(reply, query.wait)),
} satisfies Partial<Handlers>;
