import { existsSync } from 'node:fs';
import { extname, join, resolve } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const PUBLIC = { config: { access: 'public' }, schema: { hide: true } } as const;
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

const CONTENT_POLICY = [
  "default-src 'none'",
  // expo-sqlite compiles WebAssembly in a worker.
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self'",
  // react-native-web writes its style sheet at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data:",
  "font-src 'self'",
  "connect-src 'self'",
  "manifest-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the app's web export at /app/. */
export async function servePreview(app: FastifyInstance, directory: string): Promise<void> {
  const root = resolve(directory);
  if (!existsSync(join(root, 'index.html'))) throw new Error(`No index.html in ${root}`);
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  for (const url of ['/', '/app']) app.get(url, PUBLIC, (_, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', PUBLIC, (request, reply) => {
    const path = request.params['*'];
    // Anything but a file name is one of the app's own screens.
    const file = extname(path) ? path : 'index.html';
    return reply
      .header('content-security-policy', CONTENT_POLICY)
      .header(
        'cache-control',
        HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      )
      .sendFile(file);
  });
}
