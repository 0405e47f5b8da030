import { Command } from 'commander';

import { databaseOption, portOption } from './options';

const SETTINGS_HELP = `
Settings, from the environment:
  ADMIN_TOKEN                  the back office's token; its routes are off without one
  RATE_LIMIT_PER_MINUTE        requests for each member, controller or back office (1200)
  TLS_CERT_FILE, TLS_KEY_FILE  PEM files, to speak HTTPS directly
  TRUSTED_PROXIES              addresses or CIDR ranges whose X-Forwarded-For is believed
  COACH_MODEL_URL              an OpenAI-compatible API of your own, to write coach comments
  COACH_MODEL, COACH_MODEL_KEY its model's name and its key, where it needs them
  JOIN_URL, PASSWORD_RESET_URL the maker's pages that the app links to
  HELP_URL                     the same, for help and for closing an account
  LOG_LEVEL                    debug, info, warn, error or silent (info)`;

export function serveCommand(): Command {
  return new Command('serve')
    .description('run the server alone')
    .addOption(portOption())
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .addOption(databaseOption('a SQLite file, :memory: or a postgres:// URL'))
    .addHelpText('after', SETTINGS_HELP)
    .action(async (options: { port: number; host: string; database: string }) => {
      // Without a listener, a full disk or a closed pipe under the log would end the process.
      for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});
      // Loaded here, so that --help and the other commands start without the server's libraries.
      const [{ startServer }, { readSettings }] = await Promise.all([
        import('../index'),
        import('./settings'),
      ]);
      const server = await startServer({ ...readSettings(process.env), ...options });
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
      console.log(`Listening on ${server.url}`);
    });
}
