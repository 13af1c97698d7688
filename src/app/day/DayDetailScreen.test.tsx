import { openApp, press } from '@test/app';
import { screen } from '@testing-library/react-native';

const expectShown = (...texts) =>
  texts.forEach((text) => expect(screen.getByText(text)).toBeVisible());

test('shows the dates, ganzhi, festival, almanac and disclaimer', async () => {
  await openApp('DayDetail', { date: '2024-02-10' });

  expectShown(
    '10 February 2024',
    'Saturday',
    'Lunar Month 1, Day 1, 甲辰 Jiǎ-Chén year',
    'Start of Spring, day 7',
  );
  expectShown(
    'Bǐng-Yín',
    'Spring Festival',
    'Public holiday',
    'Dog (戊戌 Wù-Xū)',
    'South',
    'Baleful spirits',
  );
  expectShown('23:00–00:59', '21:00–22:59', /For entertainment and reference only/);
  expect(screen.getAllByText('Lucky')).toHaveLength(6);
  expect(screen.getAllByText('Unlucky')).toHaveLength(6);
});

test('the ganzhi turn on the day of 立春, and the lunar year at New Year', async () => {
  await openApp('DayDetail', { date: '2024-02-03' });
  expectShown('癸卯', '乙丑');

  await press('Next day');

  expectShown(
    '甲辰',
    '丙寅',
    'Start of Spring begins at 16:27 (UTC+8)',
    'Lunar Month 12, Day 25, 癸卯 Guǐ-Mǎo year',
  );
});

test('a day that bars important matters says so', async () => {
  await openApp('DayDetail', { date: '2027-10-03' });
  expectShown('Avoid important matters on this day.');
});

test.each([
  ['1900-01-01', 'Previous day'],
  ['2100-12-31', 'Next day'],
])('%s has no %s', async (date, arrow) => {
  await openApp('DayDetail', { date });
  expect(screen.getByLabelText(arrow)).toBeDisabled();
});
