// Stands in for expo-notifications, by its documented calls.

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
  /** A list, so that a request made twice shows as two. */
  scheduled: [] as Request[],
  shown: [] as Request[],
  lastTap: null as object | null,
});

export const system = initial();
const listeners = new Set<(response: object) => void>();

export function resetNotifications() {
  Object.assign(system, initial());
}

export function tapNotification(request: Request) {
  const response = (system.lastTap = { notification: { request } });
  listeners.forEach((listener) => listener(response));
}

const getPermissionsAsync = async () => ({
  granted: system.permission === 'granted',
  canAskAgain: system.permission !== 'denied',
});

export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync,
  requestPermissionsAsync() {
    if (system.permission === 'undetermined') {
      system.prompts++;
      system.permission = system.answer;
    }
    return getPermissionsAsync();
  },
  async scheduleNotificationAsync(request: Request) {
    (request.trigger.date === undefined ? system.shown : system.scheduled).push(request);
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...system.scheduled],
  async cancelScheduledNotificationAsync(id: string) {
    system.scheduled = system.scheduled.filter(({ identifier }) => identifier !== id);
  },
  async dismissNotificationAsync(id: string) {
    system.shown = system.shown.filter(({ identifier }) => identifier !== id);
  },
  dismissAllNotificationsAsync: async () => void (system.shown = []),
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => void (system.lastTap = null),
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
