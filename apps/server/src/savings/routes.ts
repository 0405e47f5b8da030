import type { Handlers } from '../http/addRoutes';
import { getPoints } from './service';
import { getTerms, saveAwayMark } from './terms';
import { removeWish, saveWish } from './wishes';

export const savingsHandlers = {
  'GET /points': (context, { callerId, query }) => getPoints(context, callerId, query),
  'GET /savings': (context, { callerId }) => getTerms(context, callerId),
  'PUT /savings/wishes/:id': (context, { callerId, params, body }) =>
    saveWish(context, callerId, params.id, body),
  'DELETE /savings/wishes/:id': (context, { callerId, params }) =>
    removeWish(context, callerId, params.id),
  'PATCH /savings/away': (context, { callerId, body }) => saveAwayMark(context, callerId, body),
} satisfies Partial<Handlers>;
