import type { Handlers } from '../http/addRoutes';
import { getSessionChanges, getSessions } from './service';
import { storeRecording } from './storeRecording';

export const sleepHandlers = {
  'POST /controller/recordings': (context, { callerId, body }) =>
    storeRecording(context, callerId, body),
  'GET /sessions': (context, { callerId, query }) => getSessions(context, callerId, query),
  'GET /sessions/changes': ({ readSnapshot }, { callerId, query }) =>
    readSnapshot((db) => getSessionChanges(db, callerId, query)),
} satisfies Partial<Handlers>;
