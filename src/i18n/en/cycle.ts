import type { Translation } from '../words';
import type { cycle as original } from '../zh-Hant/cycle';

export const cycle: Translation<typeof original> = {
  // prettier-ignore
  sound: {
    甲: 'Jiǎ', 乙: 'Yǐ', 丙: 'Bǐng', 丁: 'Dīng', 戊: 'Wù', 己: 'Jǐ', 庚: 'Gēng', 辛: 'Xīn', 壬: 'Rén', 癸: 'Guǐ',
    子: 'Zǐ', 丑: 'Chǒu', 寅: 'Yín', 卯: 'Mǎo', 辰: 'Chén', 巳: 'Sì',
    午: 'Wǔ', 未: 'Wèi', 申: 'Shēn', 酉: 'Yǒu', 戌: 'Xū', 亥: 'Hài',
  },
  element: { 木: 'Wood', 火: 'Fire', 土: 'Earth', 金: 'Metal', 水: 'Water' },
  // prettier-ignore
  animal: {
    鼠: 'Rat', 牛: 'Ox', 虎: 'Tiger', 兔: 'Rabbit', 龍: 'Dragon', 蛇: 'Snake',
    馬: 'Horse', 羊: 'Goat', 猴: 'Monkey', 雞: 'Rooster', 狗: 'Dog', 豬: 'Pig',
  },
  solarTerm: {
    小寒: 'Minor Cold',
    大寒: 'Major Cold',
    立春: 'Start of Spring',
    雨水: 'Rain Water',
    驚蟄: 'Insects Awaken',
    春分: 'Spring Equinox',
    清明: 'Qingming',
    穀雨: 'Grain Rain',
    立夏: 'Start of Summer',
    小滿: 'Grain Buds',
    芒種: 'Grain in Ear',
    夏至: 'Summer Solstice',
    小暑: 'Minor Heat',
    大暑: 'Major Heat',
    立秋: 'Start of Autumn',
    處暑: 'End of Heat',
    白露: 'White Dew',
    秋分: 'Autumn Equinox',
    寒露: 'Cold Dew',
    霜降: 'First Frost',
    立冬: 'Start of Winter',
    小雪: 'Minor Snow',
    大雪: 'Major Snow',
    冬至: 'Winter Solstice',
  },
  weekdays: 'Sun|Mon|Tue|Wed|Thu|Fri|Sat',
  months: 'January|February|March|April|May|June|July|August|September|October|November|December',
  lunarMonths:
    'Month 1|Month 2|Month 3|Month 4|Month 5|Month 6|Month 7|Month 8|Month 9|Month 10|Month 11|Month 12',
  lunarDays: '1|2|3|4|5|6|7|8|9|10|11|12|13|14|15|16|17|18|19|20|21|22|23|24|25|26|27|28|29|30',
  leapMonth: 'Leap {{month}}',
  solarDate: '{{day}} {{month}} {{year}}',
  shortDate: '{{day}} {{month}}',
  withWeekday: '{{weekday}}, {{date}}',
  lunarMonthDay: '{{month}}, Day {{day}}',
  lunarDate: '{{monthDay}}, {{ganzhi}} year',
  eraYear: 'ROC {{year}}',
  beforeEraYear: '{{year}} before ROC',
  withEra: '{{year}} ({{era}})',
  doubleHour: '{{branch}} hour',
};
