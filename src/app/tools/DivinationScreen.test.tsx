import { openApp, press } from '@test/app';
import { act, fireEvent, screen } from '@testing-library/react-native';

const FIELDS = [/^First number/, /^Second number/, /^Third number/];
const MESSAGE = 'Enter a whole number greater than 0.';
const type = (index, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(FIELDS[index]), text));

async function cast(...numbers) {
  for (const [index, text] of numbers.entries()) await type(index, text);
  await press('Cast the hexagram');
}

beforeEach(() => openApp('Divination'));

test.each([
  ['3', '8', '12'],
  ['　３ ', '1,000', '１ ２'],
  ['1000000000000000000000003', '08', '6'],
])('%j, %j and %j give 晉, changing at the top to 豫', async (...numbers) => {
  await cast(...numbers);

  expect(screen.getByText('晉 Jìn Advancing')).toBeOnTheScreen();
  expect(screen.getByLabelText(/: yin, yin, yin, yang, yin, yang$/i)).toBeOnTheScreen();
  expect(screen.getByText('Changing line: Line 6 (top)')).toBeOnTheScreen();
  expect(screen.getByText('豫 Yù Good Spirits')).toBeOnTheScreen();
  expect(screen.getByText(/For entertainment and reference only/)).toBeOnTheScreen();
});

test.each([
  ['', '0', '-3'],
  ['1.5', '1,5', 'abc'],
])('%j, %j and %j each get a message, which goes once it is mended', async (...numbers) => {
  await cast(...numbers);
  expect(screen.getAllByText(MESSAGE)).toHaveLength(3);

  await type(1, '7');
  expect(screen.getAllByText(MESSAGE)).toHaveLength(2);
});

test('a result never stands beside numbers that did not give it', async () => {
  await cast('1', '1', '1');
  expect(screen.getByText('乾 Qián Initiative')).toBeOnTheScreen();

  await type(0, '2');
  expect(screen.queryByText('乾 Qián Initiative')).toBeNull();
});
