import { AS_SEEN, press, storedData } from '@test/app';
import { NO_HOUR, openChart, pillarsShown } from '@test/chart';
import { screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';

import { profilesTable } from '@/state/tables';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

/** 立春 came at 10:14, so most of the day lies after it. */
async function viewLessLikely() {
  const profile = await openChart({ birthSolar: '1990-02-04', ...NO_HOUR });
  await press(/^Before 10:14/, 'radio');
  return profile;
}

test('with the other chart in view, every action first says which it would use', async () => {
  await viewLessLikely();

  for (const action of ['Share PDF', 'Reading', 'Compatibility']) {
    await press(action);
    expect(screen.getByText(/^You are looking at “Before 10:14” \(己巳/, AS_SEEN)).toBeVisible();
    expect(
      screen.getAllByText(/the likelier chart, “After 10:14” \(庚午/, AS_SEEN).at(-1),
    ).toBeVisible();
    await press('Close');
  }
  expect(printToFileAsync).not.toHaveBeenCalled();
  expect(pillarsShown()).toBe('己巳 丁丑 庚子');
});

test('settling on the one in view stores it, and leaves one chart', async () => {
  const { id } = await viewLessLikely();
  await press('Reading');
  await press('Settle on the one in view');

  await waitFor(() => expect(screen.queryByLabelText('The two possible charts')).toBeNull());
  expect(pillarsShown()).toBe('己巳 丁丑 庚子');
  expect((await (await storedData()).get(profilesTable, id)).termSide).toBe('before');
});

test('going on does what was asked, with the likelier chart', async () => {
  await viewLessLikely();
  await press('Share PDF');
  await press('Go on with the likelier one');

  await waitFor(() => expect(printToFileAsync).toHaveBeenCalledTimes(1));
  expect(printToFileAsync.mock.lastCall[0].html.match(/class="glyph">(.)</)[1]).toBe('庚');
});
