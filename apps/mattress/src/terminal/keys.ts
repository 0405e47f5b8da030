import { emitKeypressEvents, type Key } from 'node:readline';
import { createInterface } from 'node:readline/promises';

import type { Recorded } from '../nights/Nightbook';
import { readNightFile } from '../nights/readNightFile';
import { describeNight } from './describe';
import type { Simulator } from './startSimulator';

export const KEYS_HELP = 'o offline or online, n finish a night, r replay a night file, q quit';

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
  const { runner, nightbook, say } = simulator;
  const tell = (night: Recorded): void =>
    say(describeNight(night) + (runner.isOnline ? '' : ' (kept until the mattress is online)'));

  const actions: Record<string, () => void | Promise<void>> = {
    o() {
      runner.setOnline(!runner.isOnline);
      say(runner.isOnline ? 'Online' : 'Offline. The app notices within 45 seconds');
    },
    n: () => nightbook().makeUp(1, seed).forEach(tell),
    async r() {
      stopListening();
      const path = await askForPath();
      listen();
      if (path) tell(nightbook().replay(readNightFile(path)));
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
