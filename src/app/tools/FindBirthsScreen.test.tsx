import { choose, openApp, press } from '@test/app';
import { fireEvent, screen } from '@testing-library/react-native';

const type = (text) => fireEvent.changeText(screen.getByLabelText('Four pillars'), text);

beforeEach(() => openApp('FindBirths'));

test('pillars give each birth, and one opens as a chart once there is a gender', async () => {
  type('乾造：己巳年 丁丑月，己亥日');
  await choose('Hour', /^己巳/);
  expect(screen.getByText('19 January 2050')).toBeVisible();

  await press(/^3 February 1990/);
  expect(screen.getByText(/Choose a gender/)).toBeVisible();
  await press('Female', 'radio');
  await press(/^3 February 1990/);

  expect(await screen.findByLabelText(/^Hour Branch: 巳/)).toBeVisible();
});

test('pillars that cannot occur together name the pair', () => {
  type('己巳乙丑己亥己巳');
  expect(screen.getByText(/month pillar 乙丑 does not fit the year pillar 己巳/)).toBeVisible();
});

test('pillars with no birth say so', () => {
  type('甲子丙寅癸丑丁巳');
  expect(screen.getByText('No birth from 1900 to 2100 has these pillars.')).toBeVisible();
});
