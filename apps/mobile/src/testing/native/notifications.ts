// Stands in for expo-notifications, by its documented calls.
import { nativeCall, systemEvent } from './appProcess';

interface Request {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { date?: number };
}

const initial = () => ({
  permission: 'undetermined',
  /** What the sleeper answers to the system's prompt. */
  answer: 'granted',
  prompts: 0,
  scheduled: [] as Request[],
  shown: [] as Request[],
  lastTap: null as object | null,
});

export const system = initial();
const taps = systemEvent<object>();

export function resetNotifications() {
  Object.assign(system, initial());
}

export function tapNotification(request: Request) {
  system.lastTap = { notification: { request } };
  taps.emit(system.lastTap);
}

const readPermissions = () => ({
  granted: system.permission === 'granted',
  canAskAgain: system.permission !== 'denied',
});

function remove(list: 'scheduled' | 'shown', id: string) {
  system[list] = system[list].filter(({ identifier }) => identifier !== id);
}

export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: nativeCall(() => null),
  getPermissionsAsync: nativeCall(readPermissions),
  requestPermissionsAsync: nativeCall(() => {
    if (system.permission === 'undetermined') {
      system.prompts++;
      system.permission = system.answer;
    }
    return readPermissions();
  }),
  // On both systems a request takes the place of an earlier one with its identifier.
  scheduleNotificationAsync: nativeCall((request: Request) => {
    const list = request.trigger.date === undefined ? 'shown' : 'scheduled';
    remove(list, request.identifier);
    system[list].push(request);
    return request.identifier;
  }),
  getAllScheduledNotificationsAsync: nativeCall(() => [...system.scheduled]),
  cancelScheduledNotificationAsync: nativeCall((id: string) => remove('scheduled', id)),
  dismissNotificationAsync: nativeCall((id: string) => remove('shown', id)),
  dismissAllNotificationsAsync: nativeCall(() => void (system.shown = [])),
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => void (system.lastTap = null),
  addNotificationResponseReceivedListener: (listener: (response: object) => void) => ({
    remove: taps.add(listener),
  }),
};
