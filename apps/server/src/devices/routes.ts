import { addressOf } from '../http/addressOf';
import type { Handlers } from '../http/addRoutes';
import { claimMattress, releaseMattress, unlinkMattress } from './linking';
import { registerMattress, replaceSecret } from './registry';
import { changeDevice, getDevice } from './service';

export const deviceHandlers = {
  'POST /devices/claim': (context, { callerId, body, ip }) =>
    claimMattress(context, callerId, body, addressOf(ip)),
  'GET /device': (context, { callerId }) => getDevice(context, callerId),
  'PATCH /device': (context, { callerId, body }) => changeDevice(context, callerId, body),
  'DELETE /device': (context, { callerId }) => unlinkMattress(context, callerId),
  'POST /admin/mattresses': (context, { body }) => registerMattress(context, body.serial),
  'POST /admin/mattresses/:serial/secret': (context, { params }) =>
    replaceSecret(context, params.serial),
  'POST /admin/mattresses/:serial/release': (context, { params }) =>
    releaseMattress(context, params.serial),
} satisfies Partial<Handlers>;
