import { openApp, press, storedData } from '@test/app';
import { buttonSaying, NO_HOUR, openChart } from '@test/chart';
import { exampleProfile } from '@test/profiles';
import { screen, waitFor, within } from '@testing-library/react-native';

import { buildChart } from '@/engine';
import { chartsTable } from '@/state/tables';
import { birthOf } from '@/types/profile';

test('the worked example shows every row of a pillar, and the disclaimer', async () => {
  await openChart();

  expect(
    screen.getAllByLabelText(/^Month .+:/).map((cell) => cell.props.accessibilityLabel),
  ).toEqual([
    'Month Ten god: Indirect Resource',
    'Month Stem: 丁 Dīng Fire',
    'Month Branch: 丑 Chǒu Earth',
    'Month Hidden stem: 己 Jǐ Friend',
    'Month Hidden stem: 癸 Guǐ Indirect Wealth',
    'Month Hidden stem: 辛 Xīn Eating God',
    'Month Life stage: Tomb',
    'Month Self-seat: Tomb',
    'Month Void: 申酉 Shēn-Yǒu',
    'Month Nayin: Ravine Water',
    'Month Spirit star: Taiji Noble, Favourable',
    'Month Spirit star: Canopy, Neutral',
  ]);
  expect(screen.getByText(/For entertainment and reference only/)).toBeVisible();
});

test('a tap opens the meaning and the reason, and Close returns to the chart', async () => {
  await openChart();
  await press(/^Day Spirit star: Travel Horse/);
  expect(screen.getByText(/year branch 巳.*day branch is 亥/)).toBeVisible();
  expect(screen.getByText(/Source: Sanming Tonghui/)).toBeVisible();

  await press('Close');
  expect(screen.queryByText('Why it is here')).toBeNull();
});

test('an unknown hour makes the verdict provisional and the luck start rough', async () => {
  await openChart({ birthSolar: '1990-06-15', ...NO_HOUR });
  expect(screen.queryAllByLabelText(/^Hour .+:/)).toEqual([]);
  await press('Elements', 'radio');
  expect(screen.getByText(/ · .*\(provisional\)/)).toBeVisible();

  await press('Luck', 'radio');
  expect(screen.getByText(/may be two months out/)).toBeVisible();
});

test('a chart cached under older rules is rebuilt and stored', async () => {
  const profile = exampleProfile();
  const stale = {
    ...buildChart(birthOf(exampleProfile({ birthSolar: '1985-02-10' }))),
    rulesVersion: 0,
  };
  await openChart(profile, (tx) =>
    tx.put(chartsTable, profile.id, {
      profileId: profile.id,
      birth: JSON.stringify(birthOf(profile)),
      chart: stale,
    }),
  );

  expect(screen.getByLabelText(/^Year Stem: 己/)).toBeVisible();
  await waitFor(async () =>
    expect((await (await storedData()).get(chartsTable, profile.id)).chart.pillars[0].stem).toBe(
      '己',
    ),
  );
});

test('a profile that is gone says so', async () => {
  await openApp('Chart', { profileId: 'gone' });
  expect(screen.getByText('This record has been deleted or cannot be read.')).toBeVisible();
});

test('the natal view gives the void, the ruling stem, both animals and both ages', async () => {
  await openChart();

  // 小寒 came on 1990-01-05 at 22:33, and New Year on 01-27.
  for (const name of [
    /辰巳.*Day’s void/,
    /己.*Ruling stem/,
    /^28 daysAfter Minor Cold/,
    /^SnakeHorse by the lunar year/,
    /^37Age/,
    /^38Nominal age/,
    /Life Palace/,
  ]) {
    expect(buttonSaying(name)).toBeVisible();
  }
});

test('an unknown hour lists the twelve, and one of them can be saved', async () => {
  await openChart({ birthSolar: '1988-09-06', ...NO_HOUR });
  const hours = within(screen.getByLabelText('What each hour would give'));
  expect(hours.getAllByRole('button')).toHaveLength(12);

  expect(buttonSaying(/^03:00–04:59丙寅.*Strong 55.3Leans to: Earth, Fire/)).toBeVisible();
  await press('03:00–04:59');
  await press('Save as the hour of birth');

  expect(await screen.findByLabelText(/^Hour Branch: 寅/)).toBeVisible();
  expect(screen.queryByText('What each hour would give')).toBeNull();
});
