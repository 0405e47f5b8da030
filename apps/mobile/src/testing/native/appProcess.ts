// The life of the app's process, as the system and the network see it.
import { setImmediate, setTimeout } from 'node:timers/promises';

/** How long a native module takes to answer. With 0 it takes one turn of the event loop. */
export const bridge = { delayMs: 0 };

let life = { hasEnded: false };
let openCalls = 0;
const listenerSets: Set<unknown>[] = [];

const never = () => new Promise<never>(() => undefined);

/** A killed app starts no call, and hears no answer. */
export async function whileAlive<T>(call: () => Promise<T>): Promise<T> {
  const caller = life;
  if (caller.hasEnded) return never();
  return call().finally(() => caller.hasEnded && never());
}

/** As a native module does: later, in the order asked, and not at all if the app dies first. */
export function nativeCall<Args extends unknown[], T>(work: (...args: Args) => T) {
  return (...args: Args) => {
    const caller = life;
    const crossing = bridge.delayMs ? setTimeout(bridge.delayMs) : setImmediate();
    openCalls++;
    return crossing.then(() => {
      openCalls--;
      return caller.hasEnded ? never() : work(...args);
    });
  };
}

export const hasOpenNativeCalls = () => openCalls > 0;

/** Something that the system tells the app. A killed app stops listening. */
export function systemEvent<T>() {
  const listeners = new Set<(value: T) => void>();
  listenerSets.push(listeners);
  return {
    add(listener: (value: T) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: T) => [...listeners].forEach((listener) => listener(value)),
  };
}

/** A real kill runs no clean-up, so nothing that `unmount` sets off reaches the phone or the server. */
export async function endProcess(unmount: () => Promise<void>) {
  life.hasEnded = true;
  listenerSets.forEach((listeners) => listeners.clear());
  await unmount();
  await setImmediate();
  life = { hasEnded: false };
}
