import type { Command, CommandAction } from '@smart-mattress/contract';
import { COMMAND_LIFETIME_MS, SECOND_MS, toIso } from '@smart-mattress/domain';

import { isTransient } from '@/api/ApiError';
import type { Client } from '@/api/client';
import { pause } from '@/store/pause';
import { CLOCK_TOLERANCE_MS, serverNow, setServerTime } from '@/store/serverClock';

export type CommandOutcome = Exclude<Command['status'], 'pending'>;

/** Sends the command once and follows it to its end. Rejects when the server does not take it. */
export async function runCommand(client: Client, action: CommandAction): Promise<CommandOutcome> {
  const deadline = new AbortController();
  const { signal } = deadline;
  const timer = setTimeout(() => deadline.abort(), COMMAND_LIFETIME_MS);
  // Allows for the phone's clock error, so that a command shown as timed out can never run.
  const endsOnPhone = Date.now() + COMMAND_LIFETIME_MS - CLOCK_TOLERANCE_MS;
  function post(): Promise<Command> {
    const expiresAt = toIso(serverNow() + endsOnPhone - Date.now());
    return client('POST /device/commands', { body: { ...action, expiresAt }, signal });
  }
  try {
    let command = await post();
    // It had expired on arrival, so it was never delivered, and the phone has the time wrong.
    if (command.status === 'timeout') {
      setServerTime(Date.parse(command.sentAt));
      command = await post();
    }
    while (command.status === 'pending') {
      try {
        // The server holds the answer for up to a second, or until the mattress acknowledges.
        const request = { params: { id: command.id }, query: { wait: 1 }, signal };
        command = await client('GET /device/commands/:id', request);
      } catch (error) {
        if (!isTransient(error)) throw error;
        await pause(SECOND_MS);
      }
    }
    return command.status;
  } catch (error) {
    if (signal.aborted) return 'timeout';
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
