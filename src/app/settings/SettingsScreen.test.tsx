import AsyncStorage from '@react-native-async-storage/async-storage';
import { choose, openApp, press, storedData } from '@test/app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';

import { ONLY } from '@/state/database';
import { settingsTable } from '@/state/tables';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
afterEach(() => useLocales.mockReturnValue([{ languageTag: 'en-US' }]));

const toggle = (name) => screen.getByLabelText(name);
const flip = (name, value) => act(async () => fireEvent(toggle(name), 'valueChange', value));
const isOn = (name) => toggle(name).props.value ?? toggle(name).props.on;

test('Japan starts off, and each switch is stored on its own', async () => {
  await openApp('Settings');
  expect(['Taiwan', 'China', 'Japan'].map(isOn)).toEqual([true, true, false]);

  await flip('Japan', true);
  await flip('Taiwan', false);

  await waitFor(() => expect(['Taiwan', 'China', 'Japan'].map(isOn)).toEqual([false, true, true]));
  expect(await (await storedData()).get(settingsTable, ONLY)).toMatchObject({
    showTW: false,
    showCN: true,
    showJP: true,
  });
});

test("the language follows the device's until one is chosen", async () => {
  useLocales.mockReturnValue([{ languageTag: 'zh-TW-u-ca-roc' }]);
  await openApp('Settings');
  expect(screen.getByText(/僅供娛樂與參考/)).toBeVisible();

  await press(/^語言/);
  await press('简体中文', 'radio');

  expect(await screen.findByText(/仅供娱乐与参考/)).toBeVisible();
});

test('large text is half as large again', async () => {
  await openApp('Settings');
  await flip('Large text', true);
  await waitFor(() => expect(screen.getByText('Display')).toHaveStyle({ fontSize: 22.5 }));
});

test('a failed write is shown, and the setting stays as it was', async () => {
  await openApp('Settings');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  await choose('Language', '繁體中文');

  expect(await screen.findByText(/Could not save/)).toBeVisible();
  expect(screen.getByText('Same as device')).toBeVisible();
});

test('the privacy statement reads offline, and links to the backend', async () => {
  await openApp('Settings');
  await press('Privacy statement');
  expect(await screen.findByText('Your data stays on your device')).toBeVisible();

  await press('Open in browser');

  expect(openBrowserAsync).toHaveBeenCalledWith('/privacy?language=en');
});
