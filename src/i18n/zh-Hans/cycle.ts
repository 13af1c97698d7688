import { BRANCHES, ELEMENTS, SOLAR_TERMS, STEMS } from '@/engine';

import { asWritten, type Translation } from '../words';
import type { cycle as original } from '../zh-Hant/cycle';

export const cycle: Translation<typeof original> = {
  sound: asWritten([...STEMS, ...BRANCHES]),
  element: asWritten(ELEMENTS),
  // prettier-ignore
  animal: {
    鼠: '鼠', 牛: '牛', 虎: '虎', 兔: '兔', 龍: '龙', 蛇: '蛇',
    馬: '马', 羊: '羊', 猴: '猴', 雞: '鸡', 狗: '狗', 豬: '猪',
  },
  solarTerm: {
    ...asWritten(SOLAR_TERMS),
    驚蟄: '惊蛰',
    穀雨: '谷雨',
    小滿: '小满',
    芒種: '芒种',
    處暑: '处暑',
  },
  weekdays: '日|一|二|三|四|五|六',
  months: '1 月|2 月|3 月|4 月|5 月|6 月|7 月|8 月|9 月|10 月|11 月|12 月',
  lunarMonths: '正月|二月|三月|四月|五月|六月|七月|八月|九月|十月|十一月|腊月',
  lunarDays:
    '初一|初二|初三|初四|初五|初六|初七|初八|初九|初十|十一|十二|十三|十四|十五|十六|十七|十八|十九|二十|廿一|廿二|廿三|廿四|廿五|廿六|廿七|廿八|廿九|三十',
  leapMonth: '闰{{month}}',
  solarDate: '{{year}} 年 {{month}} {{day}} 日',
  shortDate: '{{month}}/{{day}}',
  withWeekday: '{{date}}（周{{weekday}}）',
  lunarMonthDay: '{{month}}{{day}}',
  lunarDate: '{{ganzhi}}年 {{monthDay}}',
  eraYear: '民国 {{year}}',
  beforeEraYear: '民前 {{year}}',
  withEra: '{{year}}（{{era}}）',
  doubleHour: '{{branch}}时',
};
