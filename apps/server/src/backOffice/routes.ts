import { changeMember, saveMember } from '../accounts/service';
import { releaseMattress, replaceMattress } from '../devices/linking';
import { registerMattress, replaceSecret } from '../devices/registry';
import type { Handlers } from '../http/addRoutes';
import { describeMember, eraseMember, exportMember } from './service';

export const backOfficeHandlers = {
  'PUT /admin/members/:email': (context, { params, body }) =>
    saveMember(context, params.email, body),
  'PATCH /admin/members/:email': (context, { params, body }) =>
    changeMember(context, params.email, body),
  'GET /admin/members/:email': (context, { params }) => describeMember(context, params.email),
  'GET /admin/members/:email/export': (context, { params }) => exportMember(context, params.email),
  'DELETE /admin/members/:email': (context, { params }) => eraseMember(context, params.email),
  'POST /admin/mattresses': (context, { body }) =>
    registerMattress(context, body.serial, body.secret),
  'POST /admin/mattresses/:serial/secret': (context, { params }) =>
    replaceSecret(context, params.serial),
  'PUT /admin/mattresses/:serial/secret': (context, { params, body }) =>
    replaceSecret(context, params.serial, body.secret),
  'POST /admin/mattresses/:serial/release': (context, { params }) =>
    releaseMattress(context, params.serial),
  'POST /admin/mattresses/:serial/replace': (context, { params, body }) =>
    replaceMattress(context, params.serial, body.serial),
} satisfies Partial<Handlers>;
