import type { CommandAck, DeliveredCommand } from '@smart-mattress/contract';
import { MAX_REPORTED_ITEMS, type Instant } from '@smart-mattress/domain';

import type { Behaviour } from './behaviour';
import type { Memory } from './memory';
import { applyCommand } from './outputs';

type Entry = Memory['commands'][number];

function supersede(entry: Entry): Entry {
  const isPendingMotion = entry.command.kind === 'setMotion' && entry.runsAt !== null;
  return isPendingMotion ? { ...entry, runsAt: null, status: 'failed', isReported: false } : entry;
}

/** A command that comes again is acknowledged again, and not run. */
export function receiveCommand(
  memory: Memory,
  command: DeliveredCommand,
  { ack }: Behaviour,
  now: Instant,
): Memory {
  const isSame = (entry: Entry): boolean => entry.command.id === command.id;
  if (memory.commands.some(isSame)) {
    const commands = memory.commands.map((entry) =>
      isSame(entry) ? { ...entry, isReported: false } : entry,
    );
    return { ...memory, commands };
  }
  const earlier = command.kind === 'stop' ? memory.commands.map(supersede) : memory.commands;
  const runsAt = ack === 'never' ? null : now + ack;
  const entry: Entry = { command, runsAt, status: 'received', isReported: false };
  return { ...memory, commands: [...earlier, entry].slice(-MAX_REPORTED_ITEMS) };
}

export function runDueCommands(memory: Memory, now: Instant): Memory {
  let next = memory;
  const commands = memory.commands.map((entry): Entry => {
    if (entry.runsAt === null || entry.runsAt > now) return entry;
    if (now >= Date.parse(entry.command.expiresAt)) return { ...entry, runsAt: null };
    next = applyCommand(next, entry.command, now);
    return { ...entry, runsAt: null, status: 'acked', isReported: false };
  });
  return { ...next, commands };
}

export function unreportedAcks({ commands }: Memory): CommandAck[] {
  return commands
    .filter(({ isReported }) => !isReported)
    .map(({ command, status }) => ({ id: command.id, status }));
}

export function confirmAcks(memory: Memory, acks: readonly CommandAck[]): Memory {
  const commands = memory.commands.map((entry) =>
    acks.some(({ id, status }) => id === entry.command.id && status === entry.status)
      ? { ...entry, isReported: true }
      : entry,
  );
  return { ...memory, commands };
}
