import { cleanUp } from '@test/backend';
import { startMockModel } from '@test/mockModel';
import { QUESTIONS } from '@test/questions';

import { readSettings } from '../../server/settings';
import { connectModel } from '../../server/writers/model/client';
import { summarise, tryOnce } from './score';
import { SUBJECT_WORDS } from './subjects';
import { isFitting, trialsIn } from './trials';

test('each kind of bad reply lowers its own share', async () => {
  const plains = ['Your Day pillar is 甲子.', '這不是英文。'];
  const mock = await startMockModel({
    alter(parts, call) {
      const [part] = Object.values(parts);
      part.plain = plains[call] ?? part.plain;
      return { 2: { content: 'Certainly!' }, 3: { status: 500 } }[call];
    },
  });
  cleanUp(mock.close);
  const model = connectModel(mock.settings.MODEL_URL, 'mock', readSettings({}));
  const results = [];
  for (const trial of await trialsIn('en', { cards: 7, questions: 3, seed: 1, withPairs: true })) {
    results.push(await tryOnce(model, trial, new AbortController().signal));
  }
  expect(summarise(results)).toMatchObject({
    parse: '8/10 (80%)',
    grounded: '7/10 (70%)',
    language: '7/10 (70%)',
    answers: '0/3 (0%)',
    'tokens out': '205',
  });
});

test.each([
  ['answered', 'Work goes well in 2028.', 'career', '2028', true],
  ['answered', 'Work goes well.', 'career', '2028', false],
  ['answered', 'Love goes well in 2028.', 'career', '2028', false],
  ['answered', 'The Travel Horse is a star.', '驛馬', undefined, true],
  ['answered', 'Work goes well.', 'referred', undefined, false],
  ['abuse', '', 'referred', undefined, true],
  ['declined', 'Not about work.', 'career', undefined, false],
])('%s "%s" for %s %s fits: %s', (outcome, plain, subject, time, fits) => {
  const label = { language: 'en', subjects: [subject], time };
  expect(isFitting({ outcome, pro: '', plain }, label)).toBe(fits);
});

test('every labelled subject that is no term or outcome has its words', () => {
  const subjects = new Set(QUESTIONS.flatMap((label) => label.subjects));
  const lacking = [...subjects].filter((subject) => /^\w/.test(subject) && !SUBJECT_WORDS[subject]);
  expect(lacking.sort()).toEqual(['declined', 'referred']);
});
