import { session } from '@smart-mattress/contract';

import type { Handlers } from '../http/addRoutes';
import { sendList } from '../http/sendList';
import { serializerFor } from '../http/serializerFor';
import { correctSession, undoCorrection } from './correctSession';
import { getSessionChanges, getSessions } from './service';
import { storeRecording } from './storeRecording';

const serializeSession = serializerFor(session);

export const sleepHandlers = {
  'POST /controller/recordings': (context, { callerId, body }) =>
    storeRecording(context, callerId, body),
  'GET /sessions': async (context, { callerId, query }, reply) =>
    sendList(reply, 'sessions', await getSessions(context, callerId, query), serializeSession),
  'GET /sessions/changes': ({ readSnapshot }, { callerId, query }) =>
    readSnapshot((db) => getSessionChanges(db, callerId, query)),
  'PUT /sessions/:id/correction': (context, { callerId, params, body }) =>
    correctSession(context, callerId, params.id, body),
  'DELETE /sessions/:id/correction': (context, { callerId, params }) =>
    undoCorrection(context, callerId, params.id),
} satisfies Partial<Handlers>;
