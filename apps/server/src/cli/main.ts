import { Command } from 'commander';

import { backupCommand, moveCommand } from './maintenance';
import { serveCommand } from './serve';

const program = new Command('smart-mattress')
  .description('Server and simulated controller for a connected motion mattress')
  .addCommand(serveCommand())
  .addCommand(backupCommand())
  .addCommand(moveCommand());

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${(error as Error).message}`);
}
