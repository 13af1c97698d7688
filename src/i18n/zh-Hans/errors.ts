import type { Translation } from '../words';
import type { errors as original } from '../zh-Hant/errors';

export const errors: Translation<typeof original> = {
  engine: {
    notADate: '无法识别这个日期，请按年、月、日输入。',
    noSuchSolarDate: '没有 {{year}} 年 {{month}} 月 {{day}} 日这一天。',
    noSuchDayInMonth: '{{month}} 月没有 {{day}} 日。',
    outOfRange: '仅支持公历 1900 年至 2100 年。',
    noSuchLunarDate: '农历月份是 1 到 12，日期是 1 到 30。',
    noLeapMonthInYear: '农历 {{year}} 年没有闰月。',
    otherLeapMonth: '农历 {{year}} 年的闰月是闰 {{leapMonth}} 月。',
    shortLunarMonth: '这个农历月是小月，只有 {{days}} 天。',
    notATime: '时间须在 00:00 到 23:59 之间。',
    unknownTimeZone: '列表里没有这个出生地，请重新选择。',
    solarTimeNeedsMinute: '真太阳时需要几点几分，请补上分钟。',
    notAPillar: '“{{pillar}}”不在六十甲子之中。一柱是一个天干加一个地支，阳配阳、阴配阴。',
    monthDoesNotFit: '年柱{{year}}与月柱{{month}}不匹配：这一年的该月是{{fitting}}。',
    hourDoesNotFit: '日柱{{day}}与时柱{{hour}}不匹配：这一天的该时辰是{{fitting}}。',
    reversedRange: '结束日期早于开始日期。',
    rangeTooLong: '一次最多查 {{most}} 天，当前选了 {{days}} 天。',
    notPositiveWhole: '请输入大于 0 的整数。',
  },
  saveFailed: '无法保存，设备存储空间可能不足。内容都还在，请清理空间后重试。',
  unexpected: '出现了意外问题，请重试。',
};
