import fc from 'fast-check';

import { birthYears, calendarDay, dayAlmanac, dayMarks, fromDayNumber, judgeDay } from '@/engine';
import { translator, wordLists } from '@/i18n/instance';

import { dayChatText, explainDay, goodDaysChatText, twoYearsNote } from '.';

const hant = translator('zh-Hant');

test.each(Object.keys(wordLists))('everything on any day has a meaning in %s', (language) => {
  fc.assert(
    fc.property(fc.integer({ min: -25_567, max: 47_846 }).map(fromDayNumber), (date) => {
      const day = dayAlmanac(date);
      const topics = [
        ...Object.keys(wordLists.en.almanac.day.heading).map((heading) => ({ heading })),
        ...['suitable', 'avoid'].flatMap((list) =>
          day[list].map((activity) => ({ activity, list })),
        ),
        ...[...day.luckySpirits, ...day.balefulSpirits].map((spirit) => ({ spirit })),
        ...dayMarks(date).map((mark) => ({ mark })),
        ...day.hours.map((hour) => ({ hour })),
        { person: { name: 'A', years: birthYears({ birthYear: 1990 }), ties: ['沖'] } },
      ];
      const unworded = topics
        .map((topic) => explainDay(translator(language), date, topic))
        .filter((each) => !each.meaning || /almanac\.\w|{{|undefined/.test(JSON.stringify(each)));
      expect(unworded).toEqual([]);
    }),
    { numRuns: 20, examples: [['1900-01-01'], ['2100-12-31']] },
  );
});

test.each([
  ['2024-02-05', '已過立春，干支是甲辰年；還沒過年，農曆仍是癸卯年。'],
  ['2023-01-25', '已經過年，農曆是癸卯年；還沒到立春，干支仍是壬寅年。'],
  ['2024-02-10', undefined],
])('%s says why it has two years, if it has', (date, note) => {
  expect(twoYearsNote(hant, calendarDay(date))).toBe(note);
});

test('a day reads well in a chat', () => {
  expect(dayChatText(hant, '2027-03-26', ['觀世音菩薩聖誕']).split('\n')).toEqual([
    '2027 年 3 月 26 日（五）',
    '農曆 丁未年 二月十九',
    '觀世音菩薩聖誕',
    '宜：祭祀、沐浴、解除、掃舍、塞穴、牧養',
    '忌：嫁娶、安葬、行喪、安門',
    '沖狗（戊戌）煞南',
    '要留意：受死日',
    '吉時：寅時 3–5、辰時 7–9、巳時 9–11、申時 15–17、酉時 17–19、亥時 21–23',
  ]);
});

test('so do good days, whatever a name holds', () => {
  const couple = [1995, 1997].map((birthYear) => ({ birthYear, isMain: true }));
  const days = [judgeDay('結婚', '2027-05-27', couple)];
  expect(goodDaysChatText(hant, '結婚', days, ['甲', '{{label}}$&']).split('\n')).toEqual([
    '結婚吉日',
    '',
    '2027 年 5 月 27 日（四） · 可用',
    '四月廿二 · 丙午 · 沖鼠',
    '優點：天德合、黃道、{{label}}$& · 祿',
    '要留意：三娘煞、{{label}}$& · 相害',
    '吉時：午時 11–13、申時 15–17',
  ]);
});
