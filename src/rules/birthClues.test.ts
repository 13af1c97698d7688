import { withoutBirthClues } from './birthClues';

const veiled = (text) => withoutBirthClues(text, [{ birthSolar: '1990-02-03' }]);

test.each([
  '八字為己巳、丁丑、己亥、己巳。',
  '你生於 1990 年。',
  '你是一九八九年冬天的孩子。',
  '民國79年出生的你很穩。',
  '你的生日是 2 月 3 日。',
  '正月初八出生。',
  '你在巳時出生。',
  '你是上午十點生的。',
  '属蛇的你很细心。',
  '你今年三十七歲！',
  '2029 到 2039 年這十年比較順利。',
  'You were born on 3 February.',
  'February 3rd is your day.',
  'The term fell at 10:14.',
  'You turn 37 in 2027.',
  'In your late thirties you settle.',
  'You get on with people born in the year of the Monkey.',
])('%s is left out', (sentence) => {
  expect(veiled(`Before. ${sentence}\nAfter.`)).toBe('Before.\nAfter.');
});

test.each([
  '2028 年比較順利。和孩子相處時多一點耐心。\n契合度是 94 分。',
  'You score 72 out of 100. Fire is 13.6% of you.\nUse your abilities in May 2028',
])('%j stays whole', (text) => {
  expect(veiled(text)).toBe(text);
});
