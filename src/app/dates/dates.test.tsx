import { choose, openApp, press, storedData } from '@test/app';
import { phone } from '@test/notifications';
import { AWKWARD_TITLE, ownDate } from '@test/ownDates';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ownDatesTable } from '@/state/tables';

let spies;
beforeEach(() => {
  const realNow = Date.now;
  const offset = new Date(2027, 2, 26, 12).getTime() - realNow();
  spies = [
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + offset),
    jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('Network request failed')),
  ];
});
afterEach(() => spies.forEach((spy) => spy.mockRestore()));

const seed = async (date) =>
  (await storedData()).transact((tx) => tx.put(ownDatesTable, date.id, date));
const stored = async () => (await storedData()).list(ownDatesTable);
const scheduled = () => [...phone.scheduled.values()];
const expectScheduled = (count) => waitFor(() => expect(scheduled()).toHaveLength(count));

async function addMum() {
  await press('Add a date');
  fireEvent.changeText(screen.getByLabelText('Whose birthday'), ' Mum ');
  await choose('Month', 'Month 2');
  await choose('Day', '23');
  expect(screen.getByText('Tue, 30 March 2027')).toBeVisible();
  await press('Save');
}

test('a lunar birthday shows in the grid, on its day and as coming up, and is reminded of', async () => {
  await openApp();
  expect(phone.timesAsked).toBe(0);
  await addMum();

  expect(await within(await screen.findByLabelText(/^30 March/)).findByText('Mum')).toBeVisible();
  expect(screen.getByLabelText('Coming up')).toHaveTextContent(
    /Mum’s lunar birthday30 MarIn 4 days.*Children’s Day4 Apr · 4 days off.*Lunar Month 3, Day 1/,
  );
  await expectScheduled(2);
  expect(phone.timesAsked).toBe(1);
  expect(scheduled()[0]).toMatchObject({
    content: { title: 'Mum’s lunar birthday', body: expect.stringMatching(/^Tomorrow/) },
    trigger: { type: 'date', date: new Date(2027, 2, 29, 9) },
  });

  await act(async () => phone.tap(scheduled()[0]));
  await press(/Every lunar Month 2, Day 23/);
  await press('Delete this date');
  await press('Delete');
  await expectScheduled(0);
  expect(await stored()).toEqual([]);
  expect(await screen.findByRole('heading', { name: '30 March 2027' })).toBeVisible();
});

test('a refusal is said, the date is kept, and allowing it later schedules the reminders', async () => {
  phone.answer = 'denied';
  await openApp();
  await addMum();

  expect(await screen.findByText(/Notifications are not allowed/)).toBeVisible();
  expect(await stored()).toHaveLength(1);
  await press('Allow notifications');
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.status = 'granted';
  await press('Allow notifications');
  await expectScheduled(2);
  await waitFor(() => expect(screen.queryByText(/Notifications are not allowed/)).toBeNull());
});

test('a launch refills the schedule, a switch fills it up, and a title stays as typed', async () => {
  phone.status = 'granted';
  await seed(ownDate({ title: AWKWARD_TITLE }));
  await openApp('Reminders');

  await expectScheduled(2);
  expect(scheduled()[0].content.title).toBe(`${AWKWARD_TITLE}’s lunar birthday`);
  for (const name of [/^Worship days/, /^Solar terms/]) {
    await act(async () => fireEvent(screen.getByLabelText(name), 'valueChange', true));
  }
  await expectScheduled(64);
  expect(scheduled().filter(({ identifier }) => identifier.startsWith('mum'))).toHaveLength(2);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a date that never exists, or has no title, is refused with its cause', async () => {
  await openApp('NewOwnDate', { date: '2027-03-30' });
  await press('Yearly', 'radio');
  await choose('Month', 'February');
  await press('Save');

  expect(screen.getByText('Month 2 never has a day 30.')).toBeVisible();
  expect(screen.getByText('Enter a name.')).toBeVisible();
  expect(await stored()).toEqual([]);
});

test('a memorial day gives its 對年, and says why it comes early', async () => {
  await seed(ownDate({ kind: 'memorial', year: 2027, month: 8, day: 10 }));
  await openApp('OwnDates');
  await press(/Mum’s memorial day/);

  expect(
    await screen.findByText('The first anniversary (duìnián) is on 29 August 2028'),
  ).toBeVisible();
  expect(screen.getByText(/^A month early/)).toBeVisible();
});

test('Delete all data removes the dates, and their reminders, shown ones too', async () => {
  Object.assign(phone, { status: 'granted', shown: ['Mum’s lunar birthday'] });
  await seed(ownDate());
  await openApp('Settings');
  await expectScheduled(2);

  await press('Delete all data');
  await press('Delete');

  await waitFor(() => expect(phone.shown).toEqual([]));
  expect(scheduled()).toEqual([]);
  expect(await stored()).toEqual([]);
});
