import type { CommandAck, DeliveredCommand } from '@smart-mattress/contract';
import { MAX_REPORTED_ITEMS, toIso, type Instant } from '@smart-mattress/domain';

import { stopAlarms } from './alarms';
import type { Behaviour } from './behaviour';
import type { ServerLead } from './Clock';
import { setHeater } from './heat';
import type { Memory } from './memory';
import { endMotion, setMotion, startStrengthTrial } from './motion';

type Entry = Memory['commands'][number];

function supersede(entry: Entry): Entry {
  const isPendingMotion = entry.command.kind === 'setMotion' && entry.runsAt !== null;
  return isPendingMotion ? { ...entry, runsAt: null, status: 'failed', isReported: false } : entry;
}

/** Puts a command's times on the controller's clock: the earliest expiry, the latest sending. */
export function toControllerTime(command: DeliveredCommand, lead: ServerLead): DeliveredCommand {
  return {
    ...command,
    sentAt: command.sentAt && toIso(Date.parse(command.sentAt) - lead.least),
    expiresAt: toIso(Date.parse(command.expiresAt) - lead.most),
  };
}

/**
 * A command that comes again is acknowledged again, and not run. One that seems to have expired is
 * not acknowledged: if the server still has time for it, it comes again in a quicker answer.
 */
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
  if (now >= Date.parse(command.expiresAt)) return memory;
  const earlier = command.kind === 'stop' ? memory.commands.map(supersede) : memory.commands;
  const runsAt = ack === 'never' ? null : now + ack;
  const entry: Entry = { command, runsAt, status: 'received', isReported: false };
  return { ...memory, commands: [...earlier, entry].slice(-MAX_REPORTED_ITEMS) };
}

function applyCommand(memory: Memory, command: DeliveredCommand, now: Instant): Memory {
  switch (command.kind) {
    case 'setMotion':
      return setMotion(memory, command.payload, now);
    case 'setHeater':
      return setHeater(memory, command.payload, now);
    case 'tryStrength':
      return startStrengthTrial(memory, command.payload.level, now);
    case 'stop': {
      const sentAt = command.sentAt ? Date.parse(command.sentAt) : now;
      return stopAlarms(endMotion(memory), command.payload.snoozeMin, sentAt, now);
    }
  }
}

export function runDueCommands(memory: Memory, now: Instant): Memory {
  let next = memory;
  const commands = memory.commands.map((entry): Entry => {
    if (entry.runsAt === null || entry.runsAt > now) return entry;
    if (now >= Date.parse(entry.command.expiresAt)) return { ...entry, runsAt: null };
    next = applyCommand({ ...next, hasSlept: false }, entry.command, now);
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
