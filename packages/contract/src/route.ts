import type { z } from 'zod';

/** Who may call a route. `signedIn` lets a lapsed member in; `member` does not. */
export type Access = 'public' | 'signedIn' | 'member' | 'controller' | 'backOffice';

export interface Route {
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Sent with status 200. A route without one answers 204. */
  answer?: z.ZodType;
  /** A second status with which the same answer may come. */
  otherStatus?: 201 | 202;
  /** The answer holds nights, so it is compressed even when it is short. */
  isCompressed?: true;
}

/** Routes by method and path, such as `PUT /schedules/:id`. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;
