import AsyncStorage from '@react-native-async-storage/async-storage';
import { openApp, press } from '@test/app';
import { exampleProfile } from '@test/profiles';
import { entitlementRecord, passRecord, readingRecord, threadRecords } from '@test/readings';
import { FIXED } from '@test/standIn';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { deviceStorage } from '@/services/storage';

jest.mock('@/services/network', () => ({
  ...jest.requireActual('@/services/network'),
  isOnline: async () => true,
}));

const profile = exampleProfile();
const other = exampleProfile({ name: '乙', birthSolar: '1992-08-15' });
const sent = (route) =>
  fetch.mock.calls.filter(([url]) => url === route).map(([, { body }]) => JSON.parse(body));

beforeEach(() => {
  global.fetch = jest.fn(async (url) => ({
    ok: true,
    text: async () => JSON.stringify(FIXED[url] ?? []),
  }));
});

async function open(name, records) {
  const all = { [`profile.${profile.id}`]: profile, [`profile.${other.id}`]: other, ...records };
  await deviceStorage.write(
    Object.entries(all).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await openApp(name, { profileId: profile.id });
}

test('a reading has 11 cards, each with its own wording', async () => {
  await open('Reading');
  await press('Generate');
  expect(await screen.findByText('Plain overview')).toBeVisible();
  const toggles = screen.getAllByRole('radio', { name: 'Professional' });
  fireEvent.press(toggles[0]);

  expect(toggles).toHaveLength(11);
  expect(screen.getByText('Pro overview')).toBeVisible();
  expect(screen.getByText('Plain career')).toBeVisible();
  expect(await screen.findByText('Free readings: 1/5 used, 4 left')).toBeVisible();
});

test('with the quota used up the Paywall opens, and says that this build sells nothing', async () => {
  await open('Reading', entitlementRecord({ freeReadingsUsed: 5 }));
  await press('Generate');

  expect(await screen.findByText(/not connected to an app store/)).toBeVisible();
  expect(screen.queryByText('Buy the pass')).toBeNull();
  expect(sent('/readings')).toEqual([]);
});

test('a thread of 900 opens on its last page with no listing of keys, and sends the last 10', async () => {
  AsyncStorage.getAllKeys.mockClear();
  await open('Reading', {
    ...readingRecord(profile),
    ...passRecord(profile),
    ...threadRecords(profile, 900),
  });
  expect(await screen.findByText('Plain 450')).toBeVisible();
  expect(screen.queryByText('Plain 445')).toBeNull();
  expect(AsyncStorage.getAllKeys).not.toHaveBeenCalled();
  await press('Show earlier');
  expect(await screen.findByText('Plain 445')).toBeVisible();

  const box = await screen.findByLabelText('Your question');
  const type = (text) => act(async () => fireEvent.changeText(box, text));
  await type('𠮷'.repeat(301));
  expect(screen.getByText(/This one has 301/)).toBeVisible();
  await type(' Why? ');
  await press('Send');

  expect(await screen.findByText('Pro answer')).toBeVisible();
  const [{ messages, question }] = sent('/followups');
  expect([messages.length, messages[0].text, question]).toEqual([10, 'Question 446', 'Why?']);
});

test('a pairing shows its score on the gauge', async () => {
  await open('PairingSetup');
  await press(/^Second person/);
  await press(/^乙/, 'radio');
  await press('Love', 'radio');
  await press('Analyse');

  expect(await screen.findByLabelText('72 out of 100')).toBeVisible();
  expect(sent('/pairings')).toMatchObject([
    { type: 'love', a: { name: '示例' }, b: { name: '乙' } },
  ]);
});
