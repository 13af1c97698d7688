import { Converter } from 'opencc-js';

import { wordLists } from '.';

const textsOf = (words) =>
  typeof words === 'string' ? [words] : Object.values(words).flatMap(textsOf);
const charactersOf = (language) => [...new Set(textsOf(wordLists[language]).join(''))];
const changedBy = (converter, characters) =>
  characters.filter((one) => converter(one) !== one).sort();

/** The list with each text replaced by the names of its slots. */
const slotsOf = (words) =>
  JSON.parse(JSON.stringify(words), (_, value) =>
    typeof value === 'string' ? new Set(value.match(/(?<={{)\w+/g)) : value,
  );

test.each(['zh-Hans', 'en'])('%s has every phrase, with the same slots', (language) => {
  expect(slotsOf(wordLists[language])).toEqual(slotsOf(wordLists['zh-Hant']));
  expect(textsOf({ ...wordLists[language], grammar: {} })).not.toContain('');
});

test('Simplified Chinese has no Traditional character', () => {
  expect(changedBy(Converter({ from: 't', to: 'cn' }), charactersOf('zh-Hans'))).toEqual([]);
});

test('Traditional Chinese has no Simplified character', () => {
  const isInBothScripts = (character) => '干占台后系'.includes(character);
  const characters = charactersOf('zh-Hant').filter((character) => !isInBothScripts(character));
  expect(changedBy(Converter({ from: 'cn', to: 'tw' }), characters)).toEqual([]);
});

test('English has no Chinese but the stems', () => {
  const chinese = charactersOf('en').filter((character) => character >= '\u3000');
  expect(chinese.join('')).toBe('甲乙丙丁戊己庚辛壬癸');
});
