import { BRANCHES, ELEMENTS, SOLAR_TERMS, STEMS, ZODIAC } from '@/engine';

import { asWritten } from '../words';

export const cycle = {
  /** A stem or branch as it is said aloud. In English this is its pinyin. */
  sound: asWritten([...STEMS, ...BRANCHES]),
  element: asWritten(ELEMENTS),
  animal: asWritten(ZODIAC),
  solarTerm: asWritten(SOLAR_TERMS),
  /** Lists with `|` between their members. */
  weekdays: '日|一|二|三|四|五|六',
  months: '1 月|2 月|3 月|4 月|5 月|6 月|7 月|8 月|9 月|10 月|11 月|12 月',
  lunarMonths: '正月|二月|三月|四月|五月|六月|七月|八月|九月|十月|十一月|十二月',
  lunarDays:
    '初一|初二|初三|初四|初五|初六|初七|初八|初九|初十|十一|十二|十三|十四|十五|十六|十七|十八|十九|二十|廿一|廿二|廿三|廿四|廿五|廿六|廿七|廿八|廿九|三十',
  leapMonth: '閏{{month}}',
  solarDate: '{{year}} 年 {{month}} {{day}} 日',
  shortDate: '{{month}}/{{day}}',
  withWeekday: '{{date}}（{{weekday}}）',
  lunarMonthDay: '{{month}}{{day}}',
  lunarDate: '{{ganzhi}}年 {{monthDay}}',
  eraYear: '民國 {{year}}',
  beforeEraYear: '民前 {{year}}',
  withEra: '{{year}}（{{era}}）',
  doubleHour: '{{branch}}時',
} as const;
