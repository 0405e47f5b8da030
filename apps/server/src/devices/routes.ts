import {
  claimRequest,
  device,
  devicePatch,
  mattressCredentials,
  serialRequest,
} from '@smart-mattress/contract';

import type { Context } from '../context';
import { addressOf } from '../http/addressOf';
import { NO_CONTENT, type Api } from '../http/api';
import { claimMattress, releaseMattress, unlinkMattress } from './linking';
import { registerMattress, replaceSecret } from './registry';
import { changeDevice, getDevice } from './service';

export function deviceRoutes(app: Api, context: Context): void {
  app.post(
    '/devices/claim',
    {
      config: { access: 'member' },
      schema: { summary: 'Link a mattress', body: claimRequest, response: { 200: device } },
    },
    ({ callerId, body, ip }) => claimMattress(context, callerId, body, addressOf(ip)),
  );

  app.get(
    '/device',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'The linked mattress', response: { 200: device } },
    },
    ({ callerId }) => getDevice(context, callerId),
  );

  app.patch(
    '/device',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Set the name, time zone or away range',
        body: devicePatch,
        response: { 200: device },
      },
    },
    ({ callerId, body }) => changeDevice(context, callerId, body),
  );

  app.delete(
    '/device',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Unlink the mattress', response: NO_CONTENT },
    },
    async ({ callerId }, reply) => {
      await unlinkMattress(context, callerId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/admin/mattresses',
    {
      config: { access: 'backOffice' },
      schema: {
        summary: 'Register a mattress; its secret is shown once',
        body: serialRequest,
        response: { 200: mattressCredentials },
      },
    },
    ({ body }) => registerMattress(context, body.serial),
  );

  app.post(
    '/admin/mattresses/:serial/secret',
    {
      config: { access: 'backOffice' },
      schema: {
        summary: 'Replace a lost or leaked secret',
        params: serialRequest,
        response: { 200: mattressCredentials },
      },
    },
    ({ params }) => replaceSecret(context, params.serial),
  );

  app.post(
    '/admin/mattresses/:serial/release',
    {
      config: { access: 'backOffice' },
      schema: {
        summary: 'Unlink for an owner who never did',
        params: serialRequest,
        response: NO_CONTENT,
      },
    },
    async ({ params }, reply) => {
      await releaseMattress(context, params.serial);
      return reply.code(204).send();
    },
  );
}
