import AsyncStorage from '@react-native-async-storage/async-storage';
import { openApp, press } from '@test/app';
import { render, screen } from '@testing-library/react-native';

import { App } from './App';

afterEach(() => jest.restoreAllMocks());

test('a screen that throws shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp('EditProfile', undefined);
  expect(screen.getByText('This screen ran into a problem')).toBeVisible();

  await press('Back');

  expect(screen.queryByText('This screen ran into a problem')).toBeNull();
  expect(await screen.findByRole('button', { name: 'Settings' })).toBeVisible();
});

test('data from a newer version is left untouched, with a message', async () => {
  await AsyncStorage.setItem('almanac.format', '99');
  render(<App />);

  expect(await screen.findByText(/A newer version saved this data/)).toBeVisible();
  expect(await AsyncStorage.getItem('almanac.format')).toBe('99');
});

test('a store that fails at launch can be tried again', async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App />);

  await press('Retry');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeVisible();
});
