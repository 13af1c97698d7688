import type { Translation } from '../../words';
import type { notes as original } from '../../zh-Hant/explain/notes';

export const notes: Translation<typeof original> = {
  short: {
    beforeSpring: '立春前，年柱仍为{{pillar}}',
    afterSpring: '已过立春，年柱为{{pillar}}',
    lateNight: '23:00 后，日柱算次日',
    previousDay: '校正后，日柱算前一日',
    summerTime: '已扣除夏令时',
    wartime: '已扣除战时时差',
    solarTime: '真太阳时 {{solar}}',
    skippedTime: '时钟跳过了 {{clock}}',
    repeatedTime: '{{clock}} 出现过两次',
    termUncertain: '{{term}}前后未定',
    termChosen: '生于{{term}}{{side}}',
    lateZi: '夜子时派：日柱算当日',
    dayAssumed: '假设生于 23:00 之前',
    twoHours: '可能是{{first}}或{{second}}',
    termAbroad: '当地{{term}}在 {{date}} {{time}}',
  },
  full: {
    beforeSpring: '年柱在立春才更换，不看元旦或春节。出生时还没到立春，所以年柱仍是{{pillar}}。',
    afterSpring:
      '年柱在立春就更换，不等春节。出生时虽然还没过年，但已过立春，所以年柱是{{pillar}}。',
    lateNight:
      '日柱在 23:00 更换。排盘所用的时间已过 23:00，所以日柱是次日的{{pillar}}；农历生日不变。',
    previousDay: '校正后的时间落在前一天 23:00 之前，所以日柱是前一日的{{pillar}}；农历生日不变。',
    summerTime: '夏令时：时钟上的 {{clock}} 是标准时间 {{standard}}。',
    wartime: '战时时制：时钟上的 {{clock}} 是当地原本的标准时间 {{standard}}。',
    solarTime: '真太阳时：时钟上的 {{clock}}，依出生地的太阳位置是 {{solar}}。',
    skippedTime: '当天时钟拨快，跳过了 {{clock}}。这里视为尚未拨快的时间，请再确认出生时间。',
    repeatedTime: '当天时钟往回拨，{{clock}} 出现过两次；{{choice}}。',
    termUncertain:
      '{{term}}交节于出生地时间 {{time}}，无法确定出生在它之前或之后，{{pillars}}因此有两种可能。这张命盘假设生于{{term}}{{side}}，{{odds}}。',
    termChosen:
      '{{term}}交节于出生地时间 {{time}}。按你的选择，以生于{{term}}{{side}}来排{{pillars}}。',
    lateZi:
      '按你选择的夜子时派，23:00 到 23:59 不换日，所以日柱是{{pillar}}；时干仍按次日的日干来排。默认的排法则在 23:00 换日。',
    dayAssumed:
      '出生时间不够确切，这里假设生于标准时间 23:00 之前。若在那之后，日柱会是次日的{{pillar}}，日主也跟着不同。',
    twoHours:
      '这一个小时跨了两个时辰：时钟上的 {{clock}} 之前是{{first}}，之后是{{second}}。因为没有填分钟，这里暂按{{first}}来排。',
    termAbroad:
      '历书上的交节时刻是 UTC+8。按出生地的时钟，{{term}}在 {{date}} {{time}}，所以出生在它{{side}}，{{pillars}}据此而定。',
  },
  side: {
    before: '之前',
    after: '之后',
  },
  odds: {
    likelier: '这是较可能的一种',
    other: '这是可能性较低的一种',
  },
  turned: {
    month: '月柱',
    year: '年柱与月柱',
  },
  choice: {
    first: '按你的选择，采用第一次',
    second: '按你的选择，采用第二次',
    assumed: '这里暂以第一次计算',
  },
};
