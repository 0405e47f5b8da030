import { addressOf } from '../http/addressOf';
import type { Handlers } from '../http/addRoutes';
import { claimMattress, unlinkMattress } from './linking';
import { changeDevice, getDevice } from './service';

export const deviceHandlers = {
  'POST /devices/claim': (context, { callerId, body, ip }) =>
    claimMattress(context, callerId, body, addressOf(ip)),
  'GET /device': (context, { callerId }) => getDevice(context, callerId),
  'PATCH /device': (context, { callerId, body }) => changeDevice(context, callerId, body),
  'DELETE /device': (context, { callerId }) => unlinkMattress(context, callerId),
} satisfies Partial<Handlers>;
