import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';

import { afterAll, describe, expect, it } from 'vitest';

import { bundleCli } from '../testing/processes';
import { scratchFolder } from '../testing/scratch';

const scratch = scratchFolder();
const cli = await bundleCli();
afterAll(cli.dispose);

const SERVE = ['serve', '--port', '0', '--database', ':memory:'];
writeFileSync(scratch('junk'), 'junk'.repeat(100));

async function expectOneLine(args: string[], env: NodeJS.ProcessEnv, cause: string) {
  const { code, stderr } = await cli.run(args, env).ended;
  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
  return stderr;
}

describe('a mistake gives one line that names the cause', () => {
  it.each<[string, string[], NodeJS.ProcessEnv?]>([
    ['--port', ['serve', '--port', '70000']],
    ['must not be empty', [...SERVE, '--database', '']],
    ['no such file or directory', [...SERVE, '--database', scratch('missing/a.db')]],
    ['not a database', [...SERVE, '--database', scratch('junk')]],
    ['postgres:// URL', [...SERVE, '--database', 'mysql://']],
    ['RATE_LIMIT_PER_MINUTE', SERVE, { RATE_LIMIT_PER_MINUTE: 'many' }],
    ['TRUSTED_PROXIES', SERVE, { TRUSTED_PROXIES: 'true' }],
    ['HELP_URL: must be an https URL', SERVE, { HELP_URL: 'javascript:alert(1)' }],
    ['LOG_LEVEL', SERVE, { LOG_LEVEL: 'loud' }],
    ['set together', SERVE, { TLS_CERT_FILE: scratch('junk') }],
    [
      'Cannot use TLS_CERT_FILE',
      SERVE,
      { TLS_CERT_FILE: scratch('junk'), TLS_KEY_FILE: scratch('junk') },
    ],
    ['no database at', ['backup', scratch('copy.db'), '--database', scratch('missing.db')]],
    ['pg_dump', ['backup', scratch('copy.db'), '--database', 'postgres://']],
    ['postgres:// URL', ['move-to-postgres', 'elsewhere', '--database', scratch('junk')]],
  ])('%s', async (cause, args, env = {}) => void (await expectOneLine(args, env, cause)));

  it('a taken port; and, once it is free, a database that is not there, without its password', async () => {
    const server = await cli.serve(':memory:');
    const { port } = new URL(server.url);
    await expectOneLine([...SERVE, '--port', port], {}, `address already in use 127.0.0.1:${port}`);
    await server.stop();
    const database = `postgres://user:hunter2@127.0.0.1:${port}/db`;
    expect(
      await expectOneLine([...SERVE, '--database', database], {}, 'ECONNREFUSED'),
    ).not.toContain('hunter2');
  });
});

it("gives anyone the maker's pages that are set", async () => {
  const { url } = await cli.serve(':memory:', {
    JOIN_URL: ' https://example.com/入会 ',
    HELP_URL: '',
  });
  expect(await (await fetch(`${url}/maker-pages`)).json()).toEqual({
    join: 'https://example.com/%E5%85%A5%E4%BC%9A',
    passwordReset: null,
    help: null,
  });
});

it('speaks HTTPS with a certificate and key', async () => {
  const [cert, key] = [scratch('cert.pem'), scratch('key.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', cert, '-keyout', key], {
    stdio: 'ignore',
  });
  const { url } = await cli.serve(':memory:', { TLS_CERT_FILE: cert, TLS_KEY_FILE: key });
  const [response] = await once(get(`${url}/health`, { ca: readFileSync(cert) }), 'response');
  expect(response.resume().statusCode).toBe(204);
});
