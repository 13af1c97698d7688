import { nameSchema } from './text';

const problem = (name) => nameSchema.safeParse(name).error?.issues.map(({ message }) => message);

test('a name is trimmed, of full-width spaces too', () => {
  expect(nameSchema.parse('\u3000 示例 ')).toBe('示例');
});

test.each(['𠮷', '👨‍👩‍👧‍👦', 'e\u0301'])('%s counts as one character', (character) => {
  expect(problem(character.repeat(20))).toBeUndefined();
  expect(problem(character.repeat(21))).toEqual(['tooLong']);
});

test.each(['', '  ', '\u200B'])('%j is empty', (name) => {
  expect(problem(name)).toEqual(['empty']);
});
