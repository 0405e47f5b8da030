import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';

import { i18n } from '@/copy';

import { bridge, killApp, launchApp, passTime, setAppState } from './app';

async function launch() {
  launchApp();
  await screen.findByLabelText('Email');
}

test('a killed app loses its modules, timers, listeners and unfinished writes', async () => {
  await launch();
  const before = { i18n, focusManager };
  const heard = jest.fn();
  setTimeout(heard, 30_000);
  AppState.addEventListener('change', heard);
  const database = await openDatabaseAsync('notes.db');
  await database.execAsync(`CREATE TABLE notes (text); INSERT INTO notes VALUES ('kept')`);
  bridge.delayMs = 5;
  await new Promise<void>((inserted) =>
    database.withTransactionAsync(async () => {
      await database.runAsync(`INSERT INTO notes VALUES ('lost')`);
      inserted();
    }),
  );
  void AsyncStorage.setItem('note', 'lost').then(heard);

  await killApp();
  await launch();
  const newTimer = jest.fn();
  setTimeout(newTimer, 30_000);
  await passTime(30_000);
  setAppState('active');

  expect(i18n).not.toBe(before.i18n);
  expect(focusManager).not.toBe(before.focusManager);
  expect(newTimer).toHaveBeenCalled();
  expect(heard).not.toHaveBeenCalled();
  expect(await AsyncStorage.getItem('note')).toBeNull();
  expect(await database.getAllAsync('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});
