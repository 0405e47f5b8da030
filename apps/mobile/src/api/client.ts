import type { ErrorBody, RouteAnswer, RouteName, RouteRequest } from '@smart-mattress/contract';
import { SECOND_MS } from '@smart-mattress/domain';
import {
  create,
  isAxiosError,
  isCancel,
  type AxiosInstance,
  type CreateAxiosDefaults,
} from 'axios';

import { ApiError } from './ApiError';

const TIMEOUT_MS = 15 * SECOND_MS;
const SLOW_MS = 4 * SECOND_MS;

/** Resolves to the answer's body, and rejects with an `ApiError` unless it was aborted. */
export type Client = <Route extends RouteName>(
  route: Route,
  request: RouteRequest<Route> & AnyRequest,
) => Promise<RouteAnswer<Route>>;

/** What the requests of all routes have in common. */
interface AnyRequest {
  params?: Record<string, string>;
  /** `wait` is the seconds for which the server may hold the answer. */
  query?: Record<string, unknown>;
  body?: unknown;
  signal?: AbortSignal;
}

export type CallOutcome = 'answered' | 'slow' | 'unanswered';

interface ClientOptions {
  baseUrl: string;
  token?: string;
  /** Once it aborts, no call starts and no answer is handed on. */
  lifetime?: AbortSignal;
  onOutcome?: (outcome: CallOutcome) => void;
  onError?: (error: ApiError) => void;
}

function toApiError(error: unknown): ApiError {
  const response = isAxiosError<ErrorBody | undefined>(error) ? error.response : undefined;
  // A proxy or a Wi-Fi portal also sends 4xx pages; only our own refusals have a code.
  const body = response?.data?.code ? response.data : undefined;
  const retryAfterMs = Number(response?.headers['retry-after']) * SECOND_MS || undefined;
  return new ApiError(response?.status ?? 0, body, retryAfterMs);
}

export function createClient(options: ClientOptions): Client {
  const { baseUrl, token, lifetime, onOutcome, onError } = options;
  const defaults: CreateAxiosDefaults = {
    baseURL: baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    responseType: 'json',
    // Otherwise a portal's HTML page with status 200 would pass for an answer.
    transitional: { silentJSONParsing: false },
  };
  // Created by the first call, so that the first screen does not wait for axios to load.
  let http: AxiosInstance | undefined;

  return async (route: string, { params = {}, query, body, signal }: AnyRequest) => {
    const [method, path = ''] = route.split(' ');
    const waitMs = Number(query?.wait ?? 0) * SECOND_MS;
    const call = new AbortController();
    const abort = (): void => call.abort();
    const signals = [lifetime, signal];
    for (const each of signals) each?.addEventListener('abort', abort);
    if (signals.some((each) => each?.aborted)) abort();
    const slowTimer = setTimeout(() => onOutcome?.('slow'), SLOW_MS + waitMs);
    try {
      http ??= create(defaults);
      const { data } = await http.request({
        method,
        url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]!)),
        data: body,
        params: query,
        timeout: TIMEOUT_MS + waitMs,
        signal: call.signal,
      });
      onOutcome?.('answered');
      return data;
    } catch (cause) {
      if (isCancel(cause)) throw cause;
      const error = toApiError(cause);
      // A fault in one route must not shut the controls, which work through others.
      onOutcome?.(['network', 'unavailable'].includes(error.code) ? 'unanswered' : 'answered');
      onError?.(error);
      throw error;
    } finally {
      clearTimeout(slowTimer);
      for (const each of signals) each?.removeEventListener('abort', abort);
    }
  };
}
