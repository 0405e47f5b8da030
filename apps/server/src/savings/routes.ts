import type { Handlers } from '../http/addRoutes';
import { readTerms } from './queries';
import { getPoints } from './service';

export const savingsHandlers = {
  'GET /points': (context, { callerId, query }) => getPoints(context, callerId, query),
  'GET /savings': ({ db }, { callerId }) => readTerms(db, callerId),
} satisfies Partial<Handlers>;
