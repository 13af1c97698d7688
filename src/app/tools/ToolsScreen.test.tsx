import { choose, openApp, openTab, pickWithSystem, press } from '@test/app';
import { screen, within } from '@testing-library/react-native';

async function openTool(name) {
  await openApp();
  await openTab('Tools');
  await press(name);
}

test('solar terms are timed to the minute, and stop at the last year', async () => {
  await openTool(/^Solar terms/);
  await choose('Year', '2024', /year/i);

  const spring = screen.getByRole('button', { name: /Sun, 4 Feb/ });
  expect(within(spring).getByText('16:27')).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d\d:\d\d$/)).toHaveLength(24);
  expect(screen.getByText('All times are UTC+8')).toBeOnTheScreen();

  await choose('Year', '2099', /year/i);
  await press('Next year');
  expect(screen.getByRole('button', { name: 'Next year' })).toBeDisabled();
  expect(screen.getByText(/are forecasts/)).toBeOnTheScreen();
});

test('the converter goes both ways, with the leap flag', async () => {
  await openTool(/^Date converter/);
  await pickWithSystem('Date to convert', '1938-09-08');
  expect(screen.getByText(/Leap Month 7, Day 15/i)).toBeOnTheScreen();

  await press('Lunar', 'radio');
  await press(/Leap/, 'checkbox');
  expect(screen.getByText(/10 Aug\w* 1938/)).toBeOnTheScreen();
});
