import type { Handlers } from '../http/addRoutes';
import { waitLimitOf } from '../http/api';
import { storeCall } from './service';
import { toWaitingCall, waitForAnswer } from './waitForAnswer';

export const controllerHandlers = {
  async 'POST /controller/sync'(context, request, reply) {
    await storeCall(context, request.mattress!, request.body);
    const call = toWaitingCall(request.mattress!, request.body);
    // Every mattress has a request open, and these two would be a quarter of its memory.
    Object.assign(request, { mattress: null, body: null });
    return waitForAnswer(context, call, waitLimitOf(reply, request.query.wait));
  },
} satisfies Partial<Handlers>;
