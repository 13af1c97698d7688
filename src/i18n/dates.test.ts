import { toLunar } from '@/engine';

import { lunarDateText, shortDateText, solarDateText, solarDateWithWeekday } from './dates';
import { translator } from './instance';

test.each([
  ['zh-Hant', '戊寅年 閏七月十五', '2108 年 3 月 9 日', '9/8（四）'],
  ['zh-Hans', '戊寅年 闰七月十五', '2108 年 3 月 9 日', '9/8（周四）'],
  ['en', 'Leap Month 7, Day 15, 戊寅 Wù-Yín year', '9 March 2108', 'Thu, 8 Sep'],
])('%s words a lunar date, a luck start past 2100 and a short date', (language, ...expected) => {
  const t = translator(language);

  expect([
    lunarDateText(t, toLunar('1938-09-08')),
    solarDateText(t, '2108-03-09'),
    solarDateWithWeekday(t, '1938-09-08', shortDateText),
  ]).toEqual(expected);
});
