import type { Command, CommandRequest } from '@smart-mattress/contract';

import type { Client } from './client';

export function postCommand(
  client: Client,
  body: CommandRequest,
  signal: AbortSignal,
): Promise<Command> {
  return client('POST', '/device/commands', { body, signal });
}

/** The server holds the answer for up to a second, or until the mattress acknowledges. */
export function pollCommand(client: Client, id: string, signal: AbortSignal): Promise<Command> {
  return client('GET', `/device/commands/${id}`, { wait: 1, signal });
}
