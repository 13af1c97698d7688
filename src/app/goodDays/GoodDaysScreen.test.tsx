import { choose, openApp, pickWithSystem, press, storedData } from '@test/app';
import { exampleProfile } from '@test/profiles';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Solar } from 'lunar-typescript';

import { changeParty } from '@/state/goodDays';
import { deleteProfile } from '@/state/profiles';
import { ownDatesTable, profilesTable } from '@/state/tables';

const DAY = /^\w{3}, \d+ \w+( \d{4})?$/;
const shownDays = () => screen.queryAllByText(DAY).map(({ props }) => props.children);
const open = (activity = '結婚', from = '2027-03-26') => openApp('GoodDays', { activity, from });

async function enterRange(from, to) {
  await press(/^Dates:/);
  await pickWithSystem('Start date', from);
  if (to) await pickWithSystem('End date', to);
}

async function storeFamily() {
  const members = Object.entries({ Dad: 1985, Mum: 1987, Son: 2015, Daughter: 2018 }).map(
    ([name, birthYear], index) => ({ id: name, isMain: index < 2, guest: { name, birthYear } }),
  );
  await changeParty(await storedData(), () => ({ members }));
}

test('an everyday word finds the days that list either of its almanac words', async () => {
  await open();
  await choose('Activity', /^Getting engaged/);
  await enterRange('2024-03-06', '2024-03-31');
  await press('Search these dates');
  await press('Best first');
  while (screen.queryByText(/^Show \d+ more/)) await press(/^Show \d+ more/);

  const expected = Array.from({ length: 26 }, (_, index) => index + 6).filter((day) =>
    Solar.fromYmd(2024, 3, day)
      .getLunar()
      .getDayYi()
      .some((word) => ['订盟', '纳采'].includes(word)),
  );
  const numbers = () => shownDays().map((text) => parseInt(text.slice(5)));
  const good = numbers();
  expect(good).toEqual(expected.filter((day) => good.includes(day)));
  await press(/^Not advised: /);
  expect(numbers().sort((a, b) => a - b)).toEqual(expected);
  expect(screen.getAllByText(/ · Clash: /)).toHaveLength(expected.length);
});

test.each([
  ['2024-02-29', 'The end date is before the start date.'],
  ['2024-05-30', 'Search at most 90 days at a time. This range has 91.'],
])('from 2024-03-01 to %s is refused', async (to, message) => {
  await open();
  await enterRange('2024-03-01', to);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search these dates' })).toBeDisabled();
});

test('the end follows the start, as far as the calendar goes', async () => {
  await open();
  await enterRange('2024-03-01');
  expect(screen.getByLabelText(/^End date: 29 May 2024/)).toBeOnTheScreen();

  await pickWithSystem('End date', '2024-03-10');
  await pickWithSystem('Start date', '2024-07-01');
  expect(screen.getByLabelText(/^End date: 10 July 2024/)).toBeOnTheScreen();

  await pickWithSystem('Start date', '2100-12-25');
  expect(screen.getByLabelText(/^End date: 31 Dec\w* 2100/)).toBeOnTheScreen();
  await press('Search these dates');
  expect(screen.queryByText('Search the next 90 days')).toBeNull();
});

test('an empty result offers the days that follow', async () => {
  await open();
  await enterRange('2022-12-07', '2022-12-07');
  await press('Search these dates');
  expect(screen.getByText('No good day in this range')).toBeOnTheScreen();

  await press('Search the next 90 days');
  expect(screen.getByLabelText('Dates: 8 Dec–7 Mar')).toBeOnTheScreen();
  expect(screen.getByText(/^Excellent: \d+ days$/)).toBeOnTheScreen();
});

test('days off include a holiday on a weekday, and not a make-up Saturday', async () => {
  await open('安葬', '2023-09-23');
  await enterRange('2023-09-23', '2023-10-10');
  await press('Search these dates');
  await press('Best first');
  expect(shownDays()).toContain('Sat, 23 September');

  await press('Days off only', 'checkbox');
  expect(shownDays()).not.toContain('Sat, 23 September');
  const weekdays = shownDays().filter((day) => !day.startsWith('S'));
  expect(weekdays).toEqual(['Mon, 9 October']);
});

test('a party of a profile and a year is remembered, until the profile is deleted', async () => {
  const bride = exampleProfile({ name: 'Bride', birthSolar: '1996-02-10' });
  await (await storedData()).transact(async (tx) => tx.put(profilesTable, bride.id, bride));
  await open();
  await press(/^Add people/);
  await press(/^Bride/);
  expect(await screen.findByText('Rat by Start of Spring, Pig by Lunar New Year')).toBeVisible();

  await press('Add');
  expect(screen.getByText('Enter a name.')).toBeVisible();
  expect(screen.getByText('Choose the year of birth.')).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Name'), ' Mum ');
  await choose('Year', '1958', 'Type a year');
  expect(screen.getByText(/^Year of the Dog/)).toBeVisible();
  await press('Add');
  await press('Mum is a main person', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Mum is a main person', checked: false });

  screen.unmount();
  await open();
  expect(await screen.findByRole('button', { name: /Main/ })).toHaveTextContent(
    /^MainBride · Rat\/PigFamilyMum · Dog/,
  );
  expect(screen.getByText(/Clash with Mum \(3 days\)/)).toBeVisible();

  screen.unmount();
  await deleteProfile(await storedData(), bride.id);
  await open();
  expect(await screen.findByText('Mum · Dog')).toBeVisible();
  expect(screen.queryByText(/Bride/)).toBeNull();
});

test('one day is checked for the party, and put on the calendar', async () => {
  await storeFamily();
  await open('搬家', '2028-01-01');
  await press(/^Check a day/);
  await pickWithSystem('Day to check', '2027-03-23');
  for (const text of ['Not advised', 'Year Breaker', 'Son · Direct clash']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  await pickWithSystem('Day to check', '2027-05-17');
  expect(screen.getByText(/^Nothing calls for caution/)).toBeOnTheScreen();
  expect(screen.getAllByText(/ hour \d\d:00/).map(({ props }) => props.children[0])).toEqual([
    ...'巳午申',
  ]);
  await press(/calendar/, 'checkbox');
  await screen.findByRole('checkbox', { name: /calendar/, checked: true });
  expect(await (await storedData()).list(ownDatesTable)).toMatchObject([{ title: 'Moving house' }]);
});

test('a short list outlives the search, and is shared with or without names', async () => {
  await storeFamily();
  await open('搬家', '2027-05-17');
  await press('Best first');
  await press('Short-list 17 May', 'checkbox');
  await screen.findByText('Short list 1');

  screen.unmount();
  await openApp('GoodDays');
  await press(/^Short list 1/, 'checkbox');
  expect(shownDays()).toEqual(['Mon, 17 May 2027']);

  await press('Share');
  await press('Copy text');
  expect(setStringAsync.mock.lastCall[0]).toMatch(
    /17 May 2027 · Excellent[^]*Dad · Benefactor[^]*For entertainment/,
  );
  fireEvent(screen.getByLabelText(/^Leave/), 'valueChange', true);
  await press('Copy text');
  expect(setStringAsync.mock.lastCall[0]).toMatch(/Main · Benefactor, Family · Benefactor/);
  expect(setStringAsync.mock.lastCall[0]).not.toMatch(/Dad|Son/);
});

test('the almanac’s word and the everyday one share a short list', async () => {
  await open('嫁娶', '2027-05-15');
  await press('Best first');
  await press('Short-list 15 May', 'checkbox');
  await screen.findByText('Short list 1');

  screen.unmount();
  await open('結婚');
  await press(/^Short list 1/, 'checkbox');
  expect(shownDays()).toEqual(['Sat, 15 May 2027']);
});

test('the note on who is main follows an activity that a link opened', async () => {
  await open('安葬');
  await press(/^Add people/);
  expect(await screen.findByText(/The main person is the deceased/)).toBeVisible();
});

test('a search for a doctor says not to wait for it', async () => {
  await open('看病');
  expect(await screen.findByText(/Never put off care/)).toBeVisible();
  expect(screen.getByText(/For entertainment and reference only/)).toBeVisible();
});
