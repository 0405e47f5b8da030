import { toWallTime } from '@smart-mattress/domain';

import type { Behaviour } from '../controller/behaviour';
import { Controller } from '../controller/Controller';
import { Nightbook } from '../nights/Nightbook';
import { Runner } from '../runner/Runner';
import { httpTransport } from '../runner/transport';
import { folderMemory, folderRecordings } from '../storage/folder';
import type { RecordingStore } from '../storage/recordings';
import { describeActivity } from './describe';

export interface SimulatorOptions {
  /** Where it keeps its plan and nights. The caller holds its lock. */
  folder: string;
  serverUrl: string;
  serial: string;
  secret: string;
  behaviour?: Partial<Behaviour>;
  print: (line: string) => void;
}

export interface Simulator {
  controller: Controller;
  runner: Runner;
  recordings: RecordingStore;
  nightbook(): Nightbook;
  /** Prints a line, with the time once the mattress knows its zone. */
  say(line: string): void;
}

function describeTrouble(error: Error): string {
  return (error.cause instanceof Error && error.cause.message) || error.message;
}

/** A controller on a folder that tells what it does. It starts offline. */
export function startSimulator(options: SimulatorOptions): Simulator {
  const { folder, serial, behaviour, print } = options;
  const recordings = folderRecordings(folder);
  let lastTrouble: string | null = null;

  function say(line: string): void {
    const { plan } = controller.memory;
    const time = plan?.linkId ? toWallTime(plan.utcOffsets, controller.now()).time : '--:--';
    print(`${time}  ${line}`);
  }

  const controller: Controller = new Controller({
    clock: Date.now,
    store: folderMemory(folder),
    behaviour,
    onActivity(activity) {
      describeActivity(activity, serial, controller.memory.plan?.utcOffsets ?? []).forEach(say);
    },
  });
  const runner = new Runner({
    controller,
    recordings,
    transport: httpTransport(options.serverUrl, options.secret),
    onUpload({ key, refusal, isOwnerless }) {
      if (isOwnerless) say('A night began while the mattress was unlinked, so it is in no report');
      if (refusal !== null) say(`The server refused ${key}.json, now set aside: ${refusal}`);
    },
    onContact(error) {
      const trouble = error && describeTrouble(error);
      if (trouble === lastTrouble) return;
      lastTrouble = trouble;
      say(trouble === null ? 'In touch with the server again' : `Cannot sync: ${trouble}`);
    },
  });
  const nightbook = (): Nightbook => new Nightbook(recordings, controller.memory, controller.now());
  return { controller, runner, recordings, nightbook, say };
}
