const DEFAULTS = {
  language: 'en',
  timeZone: 'Asia/Tokyo',
  isConnected: true,
  appState: 'active',
};

/** The system settings that tests change. Set `language` and `timeZone` before launching. */
export const phone = { ...DEFAULTS };
export const keychain = new Map<string, string>();

function channel<T>() {
  const listeners = new Set<(value: T) => void>();
  return {
    add(listener: (value: T) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: T) => [...listeners].forEach((listener) => listener(value)),
  };
}

export const connectionChanges = channel<{ isConnected: boolean }>();
export const appStateChanges = channel<string>();

/** Changes what netinfo says. It does not stop any call; `wire.cut()` does. */
export function setConnected(isConnected: boolean) {
  phone.isConnected = isConnected;
  connectionChanges.emit({ isConnected });
}

export function setAppState(appState: 'active' | 'background') {
  phone.appState = appState;
  appStateChanges.emit(appState);
}

export function resetPhone() {
  Object.assign(phone, DEFAULTS);
  setAppState('active');
  keychain.clear();
}
