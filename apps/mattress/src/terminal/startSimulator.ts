import { EPOCH_MS, MINUTE_MS, toWallTime } from '@smart-mattress/domain';

import type { Behaviour } from '../controller/behaviour';
import { Controller } from '../controller/Controller';
import { Nightbook } from '../nights/Nightbook';
import type { NightFile } from '../nights/readNightFile';
import { Runner } from '../runner/Runner';
import { SimulatedSensor } from '../runner/SimulatedSensor';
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
  sensor: SimulatedSensor;
  nightbook(): Nightbook;
  /** Plays a night into the sensor at its real pace, from its `inBedAt` or else from now. */
  play(night: NightFile): void;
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
  const uptime = (): number => performance.now();
  const sensor = new SimulatedSensor(uptime);
  const retriedKeys = new Set<string>();
  let lastTrouble: string | null = null;

  function say(line: string): void {
    const { plan } = controller.memory;
    const time = plan?.linkId ? toWallTime(plan.utcOffsets, controller.now()).time : '--:--';
    print(`${time}  ${line}`);
  }

  const controller: Controller = new Controller({
    clock: Date.now,
    uptime,
    store: folderMemory(folder),
    recordings,
    behaviour,
    onActivity(activity) {
      const offsets = controller.memory.plan?.utcOffsets ?? [];
      describeActivity(activity, serial, offsets, controller.now()).forEach(say);
    },
  });
  const runner = new Runner({
    controller,
    recordings,
    sensor,
    transport: httpTransport(options.serverUrl, options.secret),
    onUpload({ key, refusal, willRetry, isOwnerless }) {
      if (isOwnerless) say('A night began outside its owner’s link, so it is in no report');
      if (refusal === null || (willRetry && retriedKeys.has(key))) return;
      retriedKeys.add(key);
      const fate = willRetry ? 'kept for another try' : 'now set aside';
      say(`The server refused ${key}.json, ${fate}: ${refusal}`);
    },
    onContact(error) {
      const trouble = error && describeTrouble(error);
      if (trouble === lastTrouble) return;
      lastTrouble = trouble;
      say(trouble === null ? 'In touch with the server again' : `Cannot sync: ${trouble}`);
    },
  });
  const nightbook = (): Nightbook => new Nightbook(recordings, controller.memory, controller.now());

  function play(night: NightFile): void {
    const startsInMs = night.inBedAt === null ? 0 : Date.parse(night.inBedAt) - controller.now();
    const minutesLeft = Math.ceil((startsInMs + night.stages.length * EPOCH_MS) / MINUTE_MS);
    if (minutesLeft <= 0) return say('That night is over by its inBedAt. Replay it instead');
    sensor.play(night, startsInMs);
    say(`Playing a night into the sensor. It ends in ${minutesLeft} min`);
  }

  return { controller, runner, recordings, sensor, nightbook, play, say };
}
