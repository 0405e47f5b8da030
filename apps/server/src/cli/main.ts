#!/usr/bin/env node
import { Command } from 'commander';

import { demoCommand } from './demo/command';
import { backupCommand, moveCommand } from './maintenance';
import { serveCommand } from './serve';
import { simulateCommand } from './simulate/command';

const program = new Command('smart-mattress')
  .description('Server and simulated controller for a connected motion mattress')
  .addCommand(demoCommand())
  .addCommand(serveCommand())
  .addCommand(simulateCommand())
  .addCommand(backupCommand())
  .addCommand(moveCommand());

try {
  await program.parseAsync();
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException;
  program.error(`error: ${message}${code === 'EADDRINUSE' ? '. Give another --port.' : ''}`);
}
