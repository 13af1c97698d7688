import { openApp, press, storedData } from '@test/app';
import { exampleProfile } from '@test/profiles';
import { screen, waitFor } from '@testing-library/react-native';

import { buildChart } from '@/engine';
import { chartsTable, profilesTable } from '@/state/tables';
import { birthOf } from '@/types/profile';

async function openChart(profile = exampleProfile(), seed = () => {}) {
  await (
    await storedData()
  ).transact((tx) => {
    tx.put(profilesTable, profile.id, profile);
    seed(tx);
  });
  await openApp('Chart', { profileId: profile.id });
}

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
  await openChart(exampleProfile({ birthSolar: '1990-06-15', birthHour: null, birthMinute: null }));
  expect(screen.queryAllByLabelText(/^Hour .+:/)).toEqual([]);
  expect(screen.getByText(/\(provisional\)/)).toBeVisible();

  await press(/^Luck periods/);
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
