import {
  pageQuery,
  recordingReceipt,
  recordingUpload,
  sessionChanges,
  sessionList,
  sessionsQuery,
} from '@smart-mattress/contract';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { getSessionChanges, getSessions } from './service';
import { storeRecording } from './storeRecording';

export function sleepRoutes(app: Api, context: Context): void {
  app.post(
    '/controller/recordings',
    {
      config: { access: 'controller' },
      schema: {
        summary: 'Upload a recording',
        body: recordingUpload,
        response: { 200: recordingReceipt },
      },
    },
    ({ callerId, body }) => storeRecording(context, callerId, body),
  );

  app.get(
    '/sessions',
    {
      compress: { threshold: 1024 },
      config: { access: 'member' },
      schema: {
        summary: 'The sessions of a range of nights',
        querystring: sessionsQuery,
        response: { 200: sessionList },
      },
    },
    ({ callerId, query }) => getSessions(context, callerId, query),
  );

  app.get(
    '/sessions/changes',
    {
      compress: { threshold: 1024 },
      config: { access: 'member' },
      schema: {
        summary: 'The nights that changed since a cursor',
        querystring: pageQuery,
        response: { 200: sessionChanges },
      },
    },
    ({ callerId, query }) => getSessionChanges(context, callerId, query),
  );
}
