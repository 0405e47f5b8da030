import { KEYS_HELP, listenToKeys, type Simulator } from '@smart-mattress/mattress';

/** Hands the terminal to the mattress, and resolves on `q`, Ctrl-C or a request to terminate. */
export async function untilQuit(simulator: Simulator, seed: number): Promise<void> {
  let stopListening: (() => void) | undefined;
  await new Promise<void>((quit) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => quit());
    if (!process.stdin.isTTY) return;
    console.log(`${KEYS_HELP}\n`);
    stopListening = listenToKeys(simulator, seed, quit);
  });
  stopListening?.();
}
