import { choose, openApp, pickWithSystem, press } from '@test/app';
import { screen } from '@testing-library/react-native';
import { Solar } from 'lunar-typescript';

async function search(from, to) {
  await pickWithSystem('Start date', from);
  if (to) await pickWithSystem('End date', to);
}

beforeEach(() => openApp('GoodDays'));

test('an everyday word finds the days that list either of its almanac words', async () => {
  await choose('Activity', /^Getting engaged/);
  await search('2024-03-06', '2024-03-31');

  const expected = Array.from({ length: 26 }, (_, index) => index + 6).filter((day) =>
    Solar.fromYmd(2024, 3, day)
      .getLunar()
      .getDayYi()
      .some((word) => ['订盟', '纳采'].includes(word)),
  );
  const shown = screen.getAllByText(/^\w+, \d+ Mar\w* 2024$/);
  expect(shown.map(({ props }) => parseInt(props.children.slice(5)))).toEqual(expected);
  expect(screen.getAllByText(/^Clashes with the/)).toHaveLength(expected.length);
});

test.each([
  ['2024-02-29', 'The end date is before the start date.'],
  ['2024-05-30', 'Search at most 90 days at a time. This range has 91.'],
])('from 2024-03-01 to %s is refused', async (to, message) => {
  await search('2024-03-01', to);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(/^Clashes with the/)).toBeNull();
});

test('the end follows the start, as far as the calendar goes', async () => {
  await search('2024-03-01');
  expect(screen.getByLabelText(/^End date: 29 May 2024/)).toBeOnTheScreen();

  await search('2100-12-01');
  expect(screen.getByLabelText(/^End date: 31 Dec\w* 2100/)).toBeOnTheScreen();
});

test('an empty result offers the days that follow', async () => {
  await search('2022-12-07', '2022-12-07');
  expect(screen.getByText('No good day in this range')).toBeOnTheScreen();

  await press('Search the next 90 days');
  expect(screen.getByLabelText(/^Start date: 8 Dec\w* 2022/)).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ good days$/)).toBeOnTheScreen();
});
