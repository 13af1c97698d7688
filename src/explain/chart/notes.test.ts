import { LANGUAGES } from '@/types/language';
import { chartOf } from '@test/births';

import { translator } from '@/i18n/instance';
import { noteText } from './notes';

const timeZone = 'America/Los_Angeles';
const uncertain = chartOf('1990-02-04');
const summer = chartOf('1988-07-15 09:30', { timeZone: 'Asia/Shanghai' });
const notes = [
  uncertain,
  uncertain.alternative,
  summer,
  chartOf('2024-03-05', { termSide: 'before' }),
  chartOf('1985-02-10 23:30'),
  chartOf('1990-02-03 23:30', { lateZi: 'sameDay' }),
  chartOf('1990-02-03 20:00', { timeZone }),
  chartOf('1943-05-20 10', { timeZone: 'Asia/Singapore' }),
  chartOf('1940-06-15 09:30', { timeZone: 'Asia/Taipei' }),
  chartOf('2000-06-15 00:30', { longitude: 87.6 }),
  chartOf('2021-03-14 02:30', { timeZone }),
  ...[undefined, 'first', 'second'].map((repeatedHour) =>
    chartOf('2021-11-07 01:30', { timeZone, repeatedHour }),
  ),
].flatMap((chart) => chart.notes);

test.each(LANGUAGES)('all fifteen kinds of note are worded in %s', (language) => {
  expect(new Set(notes.map(({ kind }) => kind)).size).toBe(15);
  for (const note of notes) {
    const { short, full } = noteText(translator(language), note);
    expect(`${short} ${full}`).not.toMatch(/[{}]|undefined|explain\.|[a-z][A-Z]/);
    expect(full.length).toBeGreaterThan(short.length);
  }
});

test('summer time gives both times', () => {
  expect(noteText(translator('en'), summer.notes[0]).full).toBe(
    'Summer time: 09:30 on the clock is 08:30 standard time.',
  );
});

test('each candidate says whether it is the likelier', () => {
  const full = ({ notes: [note] }) => noteText(translator('en'), note).full;
  expect(full(uncertain)).toMatch(/10:14.*year and month.*after the term, which is the likelier/);
  expect(full(uncertain.alternative)).toMatch(/before the term, which is the less likely/);
});
