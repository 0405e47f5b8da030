import { Command } from 'commander';

import { serveCommand } from './serve';

const program = new Command('smart-mattress')
  .description('Server and simulated controller for a connected motion mattress')
  .addCommand(serveCommand());

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${(error as Error).message}`);
}
