import { ganzhiAt } from '@/engine';

import { ganzhiName } from './dates';
import { translator } from './instance';
import { unbroken } from './unbroken';

const joints = (text) => unbroken(text).replaceAll('\u2060', '+');

test('a pillar and its pinyin are each kept on one line', () => {
  expect(joints('Clashes with the Dog (戊戌 Wù-Xū)')).toBe('Clashes with the Dog (戊+戌 Wù-+Xū)');
  expect(joints('Chǒu-Xū-Wèi')).toBe('Chǒu-+Xū-+Wèi');
  for (let place = 0; place < 60; place++)
    expect(joints(ganzhiName(translator('en'), ganzhiAt(place)))).toMatch(/^.\+. \S+-\+\S+$/);
});

test.each(['Sister-in-law', 'Year-End Feast', '1990-02-03 己巳'])('%s is left as it is', (text) => {
  expect(unbroken(text)).toBe(text);
});
