import type { MattressCredentials } from '@smart-mattress/contract';
import {
  describeNight,
  describePairing,
  folderMemory,
  folderRecordings,
  isFolderLocked,
  lockFolder,
  Nightbook,
  readNightFile,
  startSimulator,
  type Behaviour,
  type NightFile,
} from '@smart-mattress/mattress';

import { readIdentity, register, saveIdentity, seedOf } from '../identity';
import { untilQuit } from '../untilQuit';

export interface SimulateOptions {
  server: string;
  data: string;
  serial?: string;
  replay?: string[];
  play?: string;
  nights?: number;
  ack?: Behaviour['ack'];
  offline?: boolean;
}

async function findIdentity(options: SimulateOptions): Promise<MattressCredentials> {
  const { server, data, serial } = options;
  let saved = readIdentity(data);
  if (saved && serial && serial !== saved.serial) {
    if (folderMemory(data).load()?.plan) {
      throw new Error(`${data} belongs to mattress ${saved.serial}. Give another --data folder.`);
    }
    // No server has ever answered to it, so it was mistyped.
    saved = null;
  }
  const secret = process.env.MATTRESS_SECRET?.trim();
  const known = serial ?? saved?.serial;
  if (secret && known) return saveIdentity(data, { serial: known, secret });
  if (saved) return saved;
  const adminToken = process.env.ADMIN_TOKEN?.trim();
  if (!adminToken) {
    throw new Error(
      `There is no mattress in ${data} yet. Start the demo, give --serial with MATTRESS_SECRET, or set ADMIN_TOKEN.`,
    );
  }
  return saveIdentity(data, await register(server, adminToken, serial));
}

/** A running mattress finds the new recordings in its folder within a second. */
function record({ data, nights = 0 }: SimulateOptions, files: NightFile[], seed: number): void {
  const memory = folderMemory(data).load() ?? { plan: null };
  const nightbook = new Nightbook(folderRecordings(data), memory, Date.now());
  for (const file of files) console.log(describeNight(nightbook.replay(file)));
  for (const night of nightbook.makeUp(nights, seed)) console.log(describeNight(night));
}

export async function runSimulator(options: SimulateOptions): Promise<void> {
  const { server: serverUrl, data: folder, ack = 0 } = options;
  // Read first, so that one bad file records none.
  const files = (options.replay ?? []).map(readNightFile);
  const played = options.play === undefined ? null : readNightFile(options.play);
  const running = readIdentity(folder);
  if (
    running &&
    !played &&
    (files.length > 0 || options.nights) &&
    (await isFolderLocked(folder))
  ) {
    return record(options, files, seedOf(running));
  }

  const unlock = await lockFolder(folder);
  try {
    const identity = await findIdentity(options);
    const behaviour = { ack };
    const simulator = startSimulator({
      ...identity,
      folder,
      serverUrl,
      behaviour,
      print: console.log,
    });
    const { plan, pairingCode } = simulator.controller.memory;
    if (plan) simulator.say(describePairing(identity.serial, pairingCode));
    record(options, files, seedOf(identity));
    if (played) simulator.play(played);
    simulator.runner.setOnline(!options.offline);
    await untilQuit(simulator, seedOf(identity));
    await simulator.runner.stop();
  } finally {
    await unlock();
  }
}
