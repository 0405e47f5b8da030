import { addressOf } from '../http/addressOf';
import type { Handlers } from '../http/addRoutes';
import { tokenHashOf } from '../http/tokenHashOf';
import { changeAccount, getAccount, signIn, signOut } from './service';

export const accountHandlers = {
  'POST /auth/login': (context, { body, ip }) => signIn(context, body, addressOf(ip)),
  'POST /auth/logout': (context, request) => signOut(context, tokenHashOf(request)),
  'GET /account': ({ db }, { callerId }) => getAccount(db, callerId),
  'PATCH /account': (context, { callerId, body }) => changeAccount(context, callerId, body),
} satisfies Partial<Handlers>;
