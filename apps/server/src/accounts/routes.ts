import {
  account,
  accountPatch,
  loginAnswer,
  loginRequest,
  memberParams,
  memberRequest,
} from '@smart-mattress/contract';

import type { Context } from '../context';
import { addressOf } from '../http/addressOf';
import { NO_CONTENT, type Api } from '../http/api';
import { tokenHashOf } from '../http/tokenHashOf';
import { changeAccount, getAccount, saveMember, signIn, signOut } from './service';

export function accountRoutes(app: Api, context: Context): void {
  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in', body: loginRequest, response: { 200: loginAnswer } },
    },
    ({ body, ip }) => signIn(context, body, addressOf(ip)),
  );

  app.post(
    '/auth/logout',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'End this token', response: NO_CONTENT },
    },
    async (request, reply) => {
      await signOut(context, tokenHashOf(request));
      return reply.code(204).send();
    },
  );

  app.get(
    '/account',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'The account, with its membership', response: { 200: account } },
    },
    ({ callerId }) => getAccount(context.db, callerId),
  );

  app.patch(
    '/account',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Set the language or the monthly goal',
        body: accountPatch,
        response: { 200: account },
      },
    },
    ({ callerId, body }) => changeAccount(context, callerId, body),
  );

  app.put(
    '/admin/members/:email',
    {
      config: { access: 'backOffice' },
      schema: {
        summary: 'Create or update a member',
        params: memberParams,
        body: memberRequest,
        response: { 200: account },
      },
    },
    ({ params, body }) => saveMember(context, params.email, body),
  );
}
