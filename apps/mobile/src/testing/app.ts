// Importing this gives each test of the file a new phone, a stand-in, and the wire between them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { relative, resolve } from 'node:path';

import { i18n } from '@/copy';
import { closeCheckIn } from '@/features/checkIn/lib/openCheckIn';
import { useNetwork } from '@/store/network';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';

import type { StandIn } from '../../../../testing/standIn';
import { resetNotifications } from './native/notifications';
import { resetPhone } from './native/phone';
import { files } from './native/sqlite';
import { forkStandIn } from './remoteStandIn';
import { startWire, type Wire } from './wire';

export { phone, setAppState, setConnected } from './native/phone';

const ROUTES = relative(process.cwd(), resolve(__dirname, '../../app'));
const remote = forkStandIn();

export const standIn = new Proxy({} as Omit<StandIn, 'url'>, {
  get:
    (_, method) =>
    (...args: unknown[]) =>
      remote.ask(method as keyof StandIn, ...args),
});

export let wire: Wire;

beforeEach(async () => {
  wire = await startWire(await remote.start({}));
  process.env.EXPO_PUBLIC_SERVER_URL = wire.url;
});

afterEach(async () => {
  await killApp();
  wire.close();
  await standIn.close();
  await AsyncStorage.clear();
  files.clear();
  resetPhone();
  resetNotifications();
});

afterAll(remote.stop);

export function launchApp(initialUrl = '/') {
  return renderRouter(ROUTES, { initialUrl });
}

/** Loses all that is in memory, and keeps all that is on disk. */
export async function killApp() {
  cleanup();
  const { member, phone } = useSession.getState();
  member?.close();
  await Promise.all([phone?.cache.close(), phone?.outbox.close()]);
  useSession.setState(useSession.getInitialState());
  closeCheckIn();
  useNetwork.setState(useNetwork.getInitialState());
  const saved = await AsyncStorage.getItem('preferences');
  usePreferences.setState(usePreferences.getInitialState());
  if (saved) await AsyncStorage.setItem('preferences', saved);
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
  launchApp();
  await submitSignIn(member);
  await screen.findByRole('button', { name: i18n.t('common.openMenu') });
  await untilClockIsSet();
}

async function untilClockIsSet() {
  if (usePreferences.getState().clockSkew !== 0) return;
  await new Promise((done) => usePreferences.subscribe(done));
}

/** Through the drawer, by the entry's visible name. */
export async function openScreen(name: string) {
  await press(i18n.t('common.openMenu'));
  await press(name, 'link');
}
