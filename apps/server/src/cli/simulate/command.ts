import { normalizeCode, SERIAL_PATTERN } from '@smart-mattress/domain';
import { Command, InvalidArgumentError } from 'commander';

import { wholeNumber } from '../options';
import type { SimulateOptions } from './runSimulator';

const parseDelay = wholeNumber(600_000);

function parseServer(text: string): string {
  if (/^https?:\/\//i.test(text) && URL.canParse(text)) return text.replace(/\/+$/, '');
  throw new InvalidArgumentError('It must be an http:// or https:// address.');
}

function parseSerial(text: string): string {
  const serial = normalizeCode(text);
  if (SERIAL_PATTERN.test(serial)) return serial;
  throw new InvalidArgumentError('It must be 12 letters or digits.');
}

export function simulateCommand(): Command {
  return new Command('simulate')
    .description('run a simulated mattress against any server')
    .option('--server <url>', 'the server to talk to', parseServer, 'http://127.0.0.1:8080')
    .option('--data <folder>', 'where it keeps its identity, plan and nights', '.data/simulator')
    .option('--serial <serial>', 'its serial number, for the first run', parseSerial)
    .option('--replay <files...>', 'record these night files; works on a running mattress too')
    .option('--play <file>', 'play a night file into the sensor, at its real pace')
    .option('--nights <count>', 'make up this many nights', wholeNumber(3650))
    .option('--ack <ms>', 'the delay before it runs a command, or "never"', (text) =>
      text.toLowerCase() === 'never' ? 'never' : parseDelay(text),
    )
    .option('--offline', 'start with no connection')
    .addHelpText(
      'after',
      `
The first run needs one of these in the environment:
  MATTRESS_SECRET  the secret that the back office gave for --serial
  ADMIN_TOKEN      the back office's token, to register a new mattress`,
    )
    .action(async (options: SimulateOptions) => {
      await (await import('./runSimulator')).runSimulator(options);
    });
}
