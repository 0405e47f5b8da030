import { systemEvent } from './appProcess';

const DEFAULTS = {
  language: 'en',
  timeZone: 'Asia/Tokyo',
  isConnected: true,
  networkType: 'wifi',
  appState: 'active',
  /** How far `Date.now()` is ahead of the real time. */
  clockAheadMs: 0,
};

/** The system settings that tests change. Set `language` and `timeZone` before launching. */
export const phone = { ...DEFAULTS };
export const keychain = new Map<string, string>();

export const connectionChanges = systemEvent<{ isConnected: boolean; type: string }>();
export const appStateChanges = systemEvent<string>();

/** Changes what netinfo says. It does not stop any call; `wire.cut()` does. */
export function setConnected(isConnected: boolean, type = isConnected ? 'wifi' : 'none') {
  Object.assign(phone, { isConnected, networkType: type });
  connectionChanges.emit({ isConnected, type });
}

export function setAppState(appState: 'active' | 'background') {
  phone.appState = appState;
  appStateChanges.emit(appState);
}

export function resetPhone() {
  Object.assign(phone, DEFAULTS);
  keychain.clear();
}
