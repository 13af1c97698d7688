import fc from 'fast-check';

import { divine } from '.';

const EIGHT = [1, 2, 3, 4, 5, 6, 7, 8];
const all = EIGHT.flatMap((a) => EIGHT.map((b) => divine(a, b, 1).hexagram)).sort(
  (a, b) => a.number - b.number,
);

test('3, 8 and 12 give 晉, whose top line changes to give 豫', () => {
  expect(divine(3, 8, 12)).toMatchObject({
    hexagram: {
      name: '晉',
      number: 35,
      upper: '離',
      lower: '坤',
      lines: [false, false, false, true, false, true],
    },
    changingLine: 6,
    changed: { name: '豫', number: 16 },
    nuclear: { name: '蹇', number: 39 },
    subject: '坤',
    matter: '離',
    bearing: '用生體',
  });
});

test('the plum-blossom cast of the tradition gives 革, changing to 咸', () => {
  expect(divine(34, 43, 43)).toMatchObject({
    hexagram: { name: '革' },
    changingLine: 1,
    changed: { name: '咸' },
    nuclear: { name: '姤' },
    bearing: '用剋體',
  });
});

test.each([
  [1, 2, '比和'],
  [1, 6, '體生用'],
  [1, 4, '體剋用'],
])('with %d above and %d changing below, the bearing is %s', (upper, lower, bearing) => {
  expect(divine(upper, lower, 2).bearing).toBe(bearing);
});

test("each of the book's 32 pairs is a hexagram and its inverse, or else its opposite", () => {
  expect(all.map(({ number }) => number)).toEqual(all.map((_, index) => index + 1));
  for (let index = 0; index < 64; index += 2) {
    const { lines } = all[index];
    const inverse = [...lines].reverse();
    const partner = `${inverse}` === `${lines}` ? lines.map((line) => !line) : inverse;
    expect(all[index + 1].lines).toEqual(partner);
  }
});

test('numbers of any size stay exact, and only the changing line changes', () => {
  const whole = fc.bigInt({ min: 1n, max: 10n ** 40n });
  fc.assert(
    fc.property(whole, whole, whole, (a, b, c) => {
      const cast = divine(`${a}`, `${b}`, `${c}`);
      const line = Number(c % 6n) || 6;
      expect(cast).toEqual(divine(Number(a % 8n) || 8, Number(b % 8n) || 8, line));
      const changes = cast.hexagram.lines.map((yang, index) => yang !== cast.changed.lines[index]);
      expect(changes).toEqual(changes.map((_, index) => index + 1 === line));
    }),
  );
});

test.each([0, -1, 1.5, NaN, 2 ** 53, '', '00', '-3', '1e3', '0x10'])('%j is refused', (value) => {
  expect(() => divine(1, 1, value)).toThrow(expect.objectContaining({ code: 'notPositiveWhole' }));
});
