// Stands in for expo-notifications, by its documented calls.
import { nativeCall, systemEvent } from './appProcess';
import { registerTask } from './tasks';

const isAndroid = process.env.EXPO_OS === 'android';

interface Request {
  identifier: string;
  content: { title: string; body: string; data: object; categoryIdentifier?: string };
  trigger: { date?: number; channelId?: string };
}

const initial = () => ({
  permission: 'undetermined',
  /** What the sleeper answers to the system's prompt. */
  answer: 'granted',
  prompts: 0,
  allowsSound: true,
  /** As Expo Go on Android can. */
  refusesChannels: false,
  channels: {} as Record<string, { name: string; importance: number }>,
  categories: {} as Record<string, { identifier: string; buttonTitle: string; options: object }[]>,
  disarmed: [] as Request[],
  scheduled: [] as Request[],
  shown: [] as Request[],
  lastTap: null as object | null,
});

export const system = initial();
const taps = systemEvent<object>();

export function resetNotifications() {
  Object.assign(system, initial());
}

const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';

function respond(request: Request, actionIdentifier: string) {
  const response = { actionIdentifier, notification: { request } };
  system.lastTap = response;
  taps.emit(response);
  return response;
}

export function tapNotification(request: Request) {
  remove('shown', request.identifier);
  respond(request, DEFAULT_ACTION);
}

export const buttonsOf = ({ content }: Request) =>
  system.categories[content.categoryIdentifier!] ?? [];

/** Android leaves the notification showing, and would give the result to a task as well. */
export function pressNotificationButton(request: Request, title: RegExp) {
  const { identifier } = buttonsOf(request).find(({ buttonTitle }) => title.test(buttonTitle))!;
  if (!isAndroid) remove('shown', request.identifier);
  return respond(request, identifier);
}

/** Shows those whose time has come on the phone's clock. */
export function deliverDueNotifications() {
  for (const request of system.scheduled) {
    if (request.trigger.date! > Date.now() || system.disarmed.includes(request)) continue;
    remove('scheduled', request.identifier);
    system.shown.push(request);
  }
}

/** A force stop on Android cancels the system's alarms, yet Expo goes on listing them. */
export function disarmNotifications() {
  system.disarmed = [...system.scheduled];
  system.shown = [];
}

const readPermissions = () => ({
  granted: system.permission === 'granted',
  canAskAgain: system.permission !== 'denied',
  ...(!isAndroid && { ios: { allowsSound: system.allowsSound } }),
});

function channels() {
  if (!isAndroid || system.refusesChannels) throw new Error('Channels are not available');
  return system.channels;
}

function remove(list: 'scheduled' | 'shown', id: string) {
  system[list] = system[list].filter(({ identifier }) => identifier !== id);
}

export const expoNotifications = {
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidAudioContentType: { SONIFICATION: 4 },
  DEFAULT_ACTION_IDENTIFIER: DEFAULT_ACTION,
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  // Of a channel that exists, only the name changes.
  setNotificationChannelAsync: nativeCall((id: string, channel: any) => {
    channels()[id] = {
      ...(channels()[id] ?? { sound: 'default', ...channel }),
      name: channel.name,
    };
  }),
  getNotificationChannelAsync: nativeCall((id: string) => channels()[id] ?? null),
  deleteNotificationChannelAsync: nativeCall((id: string) => void delete channels()[id]),
  setNotificationCategoryAsync: nativeCall((id: string, buttons: any[]) => {
    system.categories[id] = buttons;
  }),
  registerTaskAsync: isAndroid
    ? registerTask('notification')
    : () => {
        throw new Error('Background remote notifications have not been configured');
      },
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
