// Importing this gives each test of the file a new phone, a stand-in, and the wire between them.
import { relative, resolve } from 'node:path';

import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { getAdapter } from 'axios';
import { renderRouter } from 'expo-router/testing-library';

import { i18n } from '@/copy';
import { useAuth } from '@/store/auth';
import { NIGHT_SYNC_KEY } from '@/store/queryKeys';

import { forgetAppModules, loadAppModule } from './appModules';
import { bridge, endProcess, hasOpenNativeCalls, whileAlive } from './native/appProcess';
import { storedValues } from './native/asyncStorage';
import { textFiles } from './native/fileSystem';
import { deliverDueNotifications, resetNotifications } from './native/notifications';
import { phone, resetPhone, setAppState } from './native/phone';
import { files, rollBackOpenTransactions } from './native/sqlite';
import { definedTasks, expoBackgroundTask, registeredTasks, runTask } from './native/tasks';
import { standIn, startRemoteStandIn } from './remoteStandIn';
import { printOnlyVisibleText } from './visibleText';
import { startWire, type Wire } from './wire';

export { phone, setAppState, setConnected } from './native/phone';
export { bridge, standIn };

const ROUTES = relative(process.cwd(), resolve(__dirname, '../../app'));
const USUAL_BRIDGE_DELAY_MS = 1;
const FRAME_MS = 16;

// `renderRouter` takes its place.
jest.mock('expo-router/entry', () => ({}));

// Otherwise `waitFor` would race through its time limit before the server could answer.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

const sendOverHttp = getAdapter('http');
axios.defaults.adapter = (config) => whileAlive(() => sendOverHttp(config));

export let wire: Wire;

beforeEach(async () => {
  forgetAppModules();
  bridge.delayMs = USUAL_BRIDGE_DELAY_MS;
  wire = await startWire(await startRemoteStandIn());
  process.env.EXPO_PUBLIC_SERVER_URL = wire.url;
});

afterEach(async () => {
  await killApp();
  wire.close();
  await standIn.close();
  for (const store of [storedValues, files, textFiles, registeredTasks]) store.clear();
  resetPhone();
  resetNotifications();
});

export function launchApp(initialUrl = '/') {
  const app = renderRouter(ROUTES, { initialUrl });
  // After the router, which starts the launch's timers.
  loadAppModule(require('../../index'));
  printOnlyVisibleText(app);
  return app;
}

/** Loads the script and mounts no screen, as the system does for a task. */
export function launchWithoutScreen() {
  phone.appState = 'background';
  loadAppModule(require('../../index'));
}

/** Starts a killed app for its background task, and ends it the moment that the task is done. */
export async function runBackgroundTask() {
  launchWithoutScreen();
  expect(await runTask('periodic')).toBe(expoBackgroundTask.BackgroundTaskResult.Success);
  await endApp();
}

async function finishQuickWrites() {
  if (bridge.delayMs > USUAL_BRIDGE_DELAY_MS) return;
  do await new Promise((resume) => setTimeout(resume, FRAME_MS));
  while (hasOpenNativeCalls());
}

/**
 * Loses the app's modules, timers, listeners and unfinished calls. No thumb is quicker than the
 * usual storage, so a test that wants to die in the middle of a write first raises `bridge.delayMs`.
 */
export async function killApp() {
  await finishQuickWrites();
  await endApp();
}

async function endApp() {
  await endProcess(cleanupAsync);
  jest.clearAllTimers();
  wire.hangUp();
  rollBackOpenTransactions();
  definedTasks.clear();
  forgetAppModules();
  phone.appState = 'active';
}

/** Lets time pass at once for the server, the mattresses, the phone's clock and the app's timers. */
export async function passTime(ms: number) {
  await standIn.setNow(new Date(Date.parse(await standIn.now()) + ms).toISOString());
  phone.clockAheadMs += ms;
  deliverDueNotifications();
  act(() => jest.advanceTimersByTime(ms));
}

/** The app reads everything again, the time included, without waiting out its long poll. */
export function returnToApp() {
  act(() => setAppState('background'));
  act(() => setAppState('active'));
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignIn({ email, password }: { email: string; password: string }) {
  await screen.findByRole('radio', { name: 'English' });
  await type(i18n.t('auth.email'), email);
  await type(i18n.t('auth.password'), password);
  await press(i18n.t('auth.title'));
}

/** Launches the app as a member with a mattress, and waits until Home has the server's time. */
export async function launchSignedIn(member: { email: string; password: string }) {
  const earlierPolls = wire.callsTo('/changes').length;
  launchApp();
  await submitSignIn(member);
  await screen.findByRole('button', { name: i18n.t('common.openMenu') });
  // The first answer brings the time, and the second poll shows that the app has read it.
  await waitFor(() => expect(wire.callsTo('/changes').length).toBeGreaterThan(earlierPolls + 1));
  // Otherwise a test that breaks the wire next would race the first read of the nights.
  const { queries } = useAuth.getState().signedIn!;
  await waitFor(() => expect(queries.getQueryState(NIGHT_SYNC_KEY)?.status).toBe('success'));
}

/** Through the drawer, by the entry's visible name. */
export async function openScreen(name: string) {
  await press(i18n.t('common.openMenu'));
  await press(name, 'link');
}
