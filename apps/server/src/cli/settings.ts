import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import { pino } from 'pino';
import { z } from 'zod';

import type { AppOptions } from '../app';
import type { ServerOptions } from '../index';

const webPage = z
  .url({ protocol: /^https$/, normalize: true, error: 'must be an https URL' })
  .optional();

const environment = z.object({
  ADMIN_TOKEN: z
    .string()
    .regex(/^[ -~]+$/, 'must be printable ASCII')
    .optional(),
  RATE_LIMIT_PER_MINUTE: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a whole number above 0')
    .transform(Number)
    .optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .refine(
      (list) =>
        list
          .split(',')
          .every(
            (item) =>
              z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(item.trim()).success,
          ),
      'must be addresses or CIDR ranges, separated by commas',
    )
    .optional(),
  COACH_MODEL_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
    .optional(),
  COACH_MODEL: z.string().optional(),
  COACH_MODEL_KEY: z.string().optional(),
  JOIN_URL: webPage,
  PASSWORD_RESET_URL: webPage,
  HELP_URL: webPage,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

function readTls(certFile?: string, keyFile?: string): AppOptions['tls'] {
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile) throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new Error(`Cannot use TLS_CERT_FILE and TLS_KEY_FILE: ${(error as Error).message}`);
  }
}

/** The server's settings from the environment, where a blank value counts as unset. */
export function readSettings(
  env: NodeJS.ProcessEnv,
): AppOptions & Pick<ServerOptions, 'coachModel' | 'makerPages'> {
  const { data, error } = environment.safeParse(
    Object.fromEntries(
      Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  );
  if (error)
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('; '),
    );
  return {
    adminToken: data.ADMIN_TOKEN,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    tls: readTls(data.TLS_CERT_FILE, data.TLS_KEY_FILE),
    trustedProxies: data.TRUSTED_PROXIES,
    coachModel: data.COACH_MODEL_URL
      ? { url: data.COACH_MODEL_URL, name: data.COACH_MODEL, key: data.COACH_MODEL_KEY }
      : undefined,
    makerPages: {
      join: data.JOIN_URL,
      passwordReset: data.PASSWORD_RESET_URL,
      help: data.HELP_URL,
    },
    logger: pino({ level: data.LOG_LEVEL }, process.stderr),
  };
}
