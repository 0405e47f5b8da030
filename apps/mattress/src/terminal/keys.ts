import { emitKeypressEvents, type Key } from 'node:readline';
import { createInterface } from 'node:readline/promises';

import type { Recorded } from '../nights/Nightbook';
import { readNightFile, type NightFile } from '../nights/readNightFile';
import { describeNight } from './describe';
import type { Simulator } from './startSimulator';

export const KEYS_HELP = `Keys: l lie down, s stir, g get up, p play a night file, o offline or online,
      n finish a night, r replay a night file, q quit
To be woken: press l, set an alarm 5 minutes ahead with a wake window, then press s.`;

/** Terminals quote a path, or escape its spaces, when a file is dropped on them. */
async function askForPath(): Promise<string> {
  const prompt = createInterface({ input: process.stdin, output: process.stdout });
  const typed = await prompt.question('Night file (Enter cancels): ').catch(() => '');
  prompt.close();
  return typed
    .trim()
    .replace(/^(['"])(.*)\1$/, '$2')
    .replaceAll('\\ ', ' ');
}

/** Lets the terminal's keys work the mattress, until the returned function is called. */
export function listenToKeys(simulator: Simulator, seed: number, quit: () => void): () => void {
  const { stdin } = process;
  const { runner, sensor, nightbook, play, say } = simulator;
  const tell = (night: Recorded): void =>
    say(describeNight(night) + (runner.isOnline ? '' : ' (kept until the mattress is online)'));

  function move(...steps: ('lieDown' | 'stir' | 'getUp')[]): void {
    for (const step of steps) {
      sensor[step]();
      runner.wake();
    }
  }

  async function askForNight(): Promise<NightFile | null> {
    stopListening();
    const path = await askForPath();
    listen();
    return path ? readNightFile(path) : null;
  }

  const actions: Record<string, () => void | Promise<void>> = {
    l: () => move('lieDown'),
    s() {
      say('The sleeper stirs');
      move('lieDown', 'stir');
    },
    g() {
      say('The sleeper gets up. The mattress is sure of it at its next reading, in 30 seconds');
      move('getUp');
    },
    async p() {
      const night = await askForNight();
      if (night) play(night);
    },
    o() {
      runner.setOnline(!runner.isOnline);
      say(runner.isOnline ? 'Online' : 'Offline. The app notices within 45 seconds');
    },
    n: () => nightbook().makeUp(1, seed).forEach(tell),
    async r() {
      const night = await askForNight();
      if (night) tell(nightbook().replay(night));
    },
    q: quit,
  };

  async function onKey(text: string | undefined, key: Key): Promise<void> {
    const action =
      key.ctrl && key.name === 'c' ? quit : actions[text?.normalize('NFKC').toLowerCase() ?? ''];
    try {
      await action?.();
    } catch (error) {
      say((error as Error).message);
    }
  }

  function listen(): void {
    stdin.setRawMode(true).on('keypress', onKey).resume();
  }

  function stopListening(): void {
    stdin.setRawMode(false).off('keypress', onKey).pause();
  }

  emitKeypressEvents(stdin);
  listen();
  return stopListening;
}
