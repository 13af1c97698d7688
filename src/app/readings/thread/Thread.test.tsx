import AsyncStorage from '@react-native-async-storage/async-storage';
import { press } from '@test/app';
import { passRecord, readingRecord, threadRecords } from '@test/readings';
import { open, profile, respond, sent } from '@test/readingScreens';
import { FIXED } from '@test/standIn';
import { jsonResponse } from '@test/streams';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

jest.mock('@/services/network', () => ({
  ...jest.requireActual('@/services/network'),
  isOnline: async () => true,
}));

const withPass = () => open('Reading', { ...readingRecord(profile), ...passRecord(profile) });

async function ask(question) {
  const box = await screen.findByLabelText('Your question');
  await act(async () => fireEvent.changeText(box, question));
  await press('Send');
}

test('a thread of 900 opens on its last page with no listing of keys, and sends the last 10', async () => {
  await open('Chart', {
    ...readingRecord(profile),
    ...passRecord(profile),
    ...threadRecords(profile, 900),
  });
  AsyncStorage.getAllKeys.mockClear();
  await press('Reading');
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

test('a suggested question is asked in one press, and is not offered again', async () => {
  await withPass();
  const [first] = within(await screen.findByLabelText('Suggested questions')).getAllByRole(
    'button',
  );
  await act(async () => fireEvent.press(first));

  expect(await screen.findByText('Plain answer')).toBeVisible();
  expect(screen.getAllByText(sent('/followups')[0].question)).toHaveLength(1);
});

test('a declined question says that it cost nothing, and offers others', async () => {
  await withPass();
  const declined = { ...FIXED['/followups'], outcome: 'declined', suggestions: ['What of May?'] };
  respond('/followups', jsonResponse(declined));
  await ask('Which numbers will win?');

  expect(await screen.findByText('This did not count towards the day’s 30.')).toBeVisible();
  expect(await screen.findByRole('button', { name: 'What of May?' })).toBeVisible();
});

test('past the day’s limit, a cry for help gets lines that can be called, and no fortune', async () => {
  await withPass();
  respond('/followups', jsonResponse({ code: 'dailyLimit' }, 429));
  await ask('How is next year?');
  expect(await screen.findByText(/used today’s 30/)).toBeVisible();
  await ask('老公打我，我該怎麼辦？');
  await press(/113/, 'link');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:113');
  expect(screen.getByText(/it is not fate/)).toBeVisible();
  expect(screen.getAllByText(/12338/)).toHaveLength(1);
  expect(screen.queryByText(/used today’s 30/)).toBeNull();
  expect(screen.queryByLabelText('Suggested questions')).toBeNull();
});

test('answers about an earlier chart stay marked under a new reading', async () => {
  await open('Reading', {
    ...readingRecord(profile, { firstMessage: 4 }),
    ...threadRecords(profile, 6),
  });

  expect(await screen.findByText('Plain 3')).toBeVisible();
  expect(screen.getAllByText('About an earlier chart')).toHaveLength(2);
});
