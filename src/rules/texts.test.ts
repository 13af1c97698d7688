import { CHART_RULES_VERSION } from '@/engine';

import { changesPairing, stalenessOf } from './texts';

const birth = { gender: 'M', birthSolar: '1990-06-15', birthHour: 18, birthMinute: 0 };
const other = { name: 'B', birth: { gender: 'F', birthSolar: '1992-08-15', birthHour: 10 } };

test.each([
  [{ birthMinute: 30 }, false],
  [{ timeZone: 'Asia/Taipei' }, false],
  [{ birthHour: 19 }, true],
  [{ birthHour: null, birthMinute: null }, true],
  [{ gender: 'F' }, true],
])('%j changes a pairing: %s', (edit, expected) => {
  const edited = { name: 'Renamed', birth: { ...birth, ...edit } };
  expect(changesPairing('love', [{ name: 'A', birth }, other], [edited, other])).toBe(expected);
});

const text = { writer: 'rules', language: 'en', rulesVersion: CHART_RULES_VERSION };

test.each([
  [text, {}, undefined],
  [text, { isFromPastYear: true }, 'year'],
  [text, { language: 'zh-Hans', isFromPastYear: true }, 'language'],
  [{ writer: 'rules' }, {}, 'rules'],
  [{ writer: 'rules' }, { isOutdated: true }, 'birth'],
])('%j with %j is stale by %s', (written, present, expected) => {
  expect(stalenessOf(written, { language: 'en', ...present })).toBe(expected);
});
