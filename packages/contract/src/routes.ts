import type { z } from 'zod';

import { ACCOUNT_ROUTES } from './accounts';
import { BACK_OFFICE_ROUTES } from './backOffice';
import { CHANGE_ROUTES } from './changes';
import { CHECK_IN_ROUTES } from './checkIns';
import { COMMAND_ROUTES } from './commands';
import { COMMENT_ROUTES } from './comments';
import { CONTROLLER_ROUTES } from './controller';
import { DEVICE_ROUTES } from './devices';
import { HISTORY_ROUTES } from './history';
import { NOTIFICATION_ROUTES } from './notifications';
import { REFERENCE_ROUTES } from './reference';
import type { RouteTable } from './route';
import { SAVINGS_ROUTES } from './savings';
import { SCHEDULE_ROUTES } from './schedules';
import { SESSION_ROUTES } from './sessions';

export const ROUTES = {
  'GET /health': { summary: 'Whether the server can write to its database', access: 'public' },
  ...ACCOUNT_ROUTES,
  ...DEVICE_ROUTES,
  ...COMMAND_ROUTES,
  ...SCHEDULE_ROUTES,
  ...HISTORY_ROUTES,
  ...SESSION_ROUTES,
  ...SAVINGS_ROUTES,
  ...COMMENT_ROUTES,
  ...CHECK_IN_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...CHANGE_ROUTES,
  ...REFERENCE_ROUTES,
  ...CONTROLLER_ROUTES,
  ...BACK_OFFICE_ROUTES,
} satisfies RouteTable;

export type RouteName = keyof typeof ROUTES;

type Part = 'params' | 'query' | 'body';

/** A query may be left out when all of its fields may. A body never may. */
type RequestPart<R extends RouteName, P extends Part> =
  (typeof ROUTES)[R] extends Record<P, infer Schema>
    ? object extends z.input<Schema>
      ? P extends 'body'
        ? Record<P, z.input<Schema>>
        : Partial<Record<P, z.input<Schema>>>
      : Record<P, z.input<Schema>>
    : Partial<Record<P, never>>;

/** What a caller gives. */
export type RouteRequest<R extends RouteName> = RequestPart<R, 'params'> &
  RequestPart<R, 'query'> &
  RequestPart<R, 'body'>;

/** The same after validation, with its defaults filled in. */
export type ParsedRequest<R extends RouteName> = {
  [P in Part]: (typeof ROUTES)[R] extends Record<P, infer Schema> ? z.output<Schema> : unknown;
};

export type RouteAnswer<R extends RouteName> = (typeof ROUTES)[R] extends { answer: infer Schema }
  ? z.output<Schema>
  : void;
