import type { Handlers } from '../http/addRoutes';
import { correctSession, undoCorrection } from './correctSession';
import { getSessionChanges, getSessions } from './service';
import { storeRecording } from './storeRecording';

export const sleepHandlers = {
  'POST /controller/recordings': (context, { callerId, body }) =>
    storeRecording(context, callerId, body),
  'GET /sessions': (context, { callerId, query }) => getSessions(context, callerId, query),
  'GET /sessions/changes': ({ readSnapshot }, { callerId, query }) =>
    readSnapshot((db) => getSessionChanges(db, callerId, query)),
  'PUT /sessions/:id/correction': (context, { callerId, params, body }) =>
    correctSession(context, callerId, params.id, body),
  'DELETE /sessions/:id/correction': (context, { callerId, params }) =>
    undoCorrection(context, callerId, params.id),
} satisfies Partial<Handlers>;
