import type { SecureContextOptions } from 'node:tls';

import compress from '@fastify/compress';
import { SECOND_MS } from '@smart-mattress/domain';
import fastify, { LogController, type FastifyError, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import type { z } from 'zod';

import { guardRoutes, type AccessOptions } from './access/guardRoutes';
import { accountHandlers } from './accounts/routes';
import { ApiError, invalidField } from './ApiError';
import { backOfficeHandlers } from './backOffice/routes';
import { listZones } from './calendar/listZones';
import { changeHandlers } from './changes/routes';
import { coachHandlers } from './coach/routes';
import { commandHandlers } from './commands/routes';
import type { Context } from './context';
import { controllerHandlers } from './controller/routes';
import { deviceHandlers } from './devices/routes';
import { historyHandlers } from './history/routes';
import { addRoutes, type Handlers } from './http/addRoutes';
import { MAX_BODY_KB, refuseConnection, sendError } from './http/errors';
import { describeRoutes } from './http/openapi';
import { servePreview } from './http/preview';
import { listSecurityHeaders } from './http/securityHeaders';
import { serializerFor } from './http/serializerFor';
import { notificationHandlers } from './notifications/routes';
import { savingsHandlers } from './savings/routes';
import { scheduleHandlers } from './schedules/routes';
import { sleepHandlers } from './sleep/routes';

export interface AppOptions extends AccessOptions {
  /** The app's web export, to serve at /app/. */
  previewDir?: string;
  /** A PEM certificate chain and key, to speak HTTPS directly. */
  tls?: Pick<SecureContextOptions, 'cert' | 'key'>;
  /** Addresses or CIDR ranges, comma-separated, whose X-Forwarded-For is believed. */
  trustedProxies?: string;
  /** Nothing is logged without one. */
  logger?: Logger;
}

const HANDLERS: Handlers = {
  'GET /health': ({ checkWritable }) => checkWritable(),
  'GET /maker-pages': async ({ makerPages }) => makerPages,
  'GET /time-zones': async ({ now }, { query }) => ({
    zones: await listZones(query.locale, now()),
  }),
  ...accountHandlers,
  ...backOfficeHandlers,
  ...changeHandlers,
  ...coachHandlers,
  ...commandHandlers,
  ...controllerHandlers,
  ...deviceHandlers,
  ...historyHandlers,
  ...notificationHandlers,
  ...savingsHandlers,
  ...scheduleHandlers,
  ...sleepHandlers,
};

/** Compressing an answer costs more than making it, so only long lists and nights are. */
const COMPRESS_FROM_BYTES = 32 * 1024;
const SHUTDOWN_GRACE_MS = 3 * SECOND_MS;

/** A route may set its own instead. */
const DEFAULT_HEADERS = Object.entries({ ...listSecurityHeaders(), 'cache-control': 'no-store' });

function setUpJson(app: FastifyInstance): void {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(({ schema }) => serializerFor(schema));
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients give a content type, JSON or a form's, also to a request with no body.
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') return done(null);
    if (request.mediaType === 'application/json') return parseJson(request, body, done);
    done(invalidField('Content-Type', 'must be application/json'));
  });
}

export async function buildApp(context: Context, options: AppOptions): Promise<FastifyInstance> {
  const app = fastify({
    https: options.tls ?? null,
    trustProxy: options.trustedProxies,
    loggerInstance: options.logger,
    // Fastify's own lines hold the URL, and so emails and dates of nights.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_KB * 1024,
    requestTimeout: 30 * SECOND_MS,
    return503OnClosing: false,
    routerOptions: { maxParamLength: 1024 },
    clientErrorHandler: refuseConnection,
    frameworkErrors: (error, _, reply) => sendError(error, reply, context),
  }) as unknown as FastifyInstance;

  setUpJson(app);
  app.setErrorHandler<FastifyError>((error, _, reply) => sendError(error, reply, context));
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No such route');
  });
  app.addHook('preClose', async () => {
    context.wakeups.close();
    // A connection that never sent a request, such as a browser's spare one, does not count as idle.
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  });
  app.addHook('onSend', (_, reply, payload, done) => {
    for (const [name, value] of DEFAULT_HEADERS)
      if (!reply.hasHeader(name)) reply.header(name, value);
    // Otherwise the shutdown would wait for the answered polls' connections to time out.
    if (context.wakeups.isClosing) reply.header('connection', 'close');
    done(null, payload);
  });
  if (options.logger?.isLevelEnabled('debug')) {
    app.addHook(
      'onResponse',
      async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
        log.debug(
          { method, route: routeOptions.url, status: statusCode, ms: elapsedTime },
          'answered',
        );
      },
    );
  }
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  });
  await guardRoutes(app, context, options);
  await describeRoutes(app);
  addRoutes(app, context, HANDLERS);
  if (options.previewDir) await servePreview(app, options.previewDir);
  return app;
}
