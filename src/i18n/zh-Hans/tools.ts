import type { Translation } from '../words';
import type { tools as original } from '../zh-Hant/tools';

export const tools: Translation<typeof original> = {
  goodDays: {
    title: '择吉日',
    summary: '查找适合结婚、搬家、开业的日子',
  },
  taiSui: {
    title: '犯太岁',
    summary: '查哪些生肖、哪些家人犯太岁',
  },
  findBirths: {
    title: '八字反查生日',
    summary: '由四柱找出可能的出生时间',
    pillars: '四柱',
    hint: '如 己巳 丁丑 己亥 己巳',
    incomplete: '请依次填入年、月、日三柱，时柱可以不填。',
    tooLong: '四柱只有八个字，请删去多余的字。',
    none: '1900 至 2100 年之间，没有这组四柱的出生时间。',
    found: '可能的出生时间',
    zone: '时间为 UTC+8 标准时间。点选一条即可查看命盘，也可以保存。',
  },
  converter: {
    title: '公历农历转换',
    summary: '两种日期互转，支持闰月',
    date: '要转换的日期',
    openDay: '查看这天的黄历',
  },
  solarTerms: {
    title: '节气查询',
    summary: '全年二十四节气的交节时刻',
    zone: '时刻均为 UTC+8',
    forecast: '年代较远，时刻为推算值，可能相差一两分钟。',
  },
  divination: {
    title: '数字占卜',
    summary: '用三个数字起一个易经卦',
    prompt: '心里想着要问的事，再输入最先想到的三个数字。',
    number: {
      upper: '第一个数字（上卦）',
      lower: '第二个数字（下卦）',
      line: '第三个数字（动爻）',
    },
    cast: '起卦',
    hexagram: '本卦：目前的处境',
    changingLine: '动爻',
    changed: '变卦：可能的走向',
    nuclear: '互卦：中间的过程',
    bearing: '体用：你与这件事',
    roles: '不动的{{subject}}卦是“体”，代表你；动爻所在的{{matter}}卦是“用”，代表这件事。',
    figure: '六爻自下而上：{{lines}}',
    rule: '起卦方法（梅花易数）：前两个数字各除以 8，余数 1 到 8 依次是乾、兑、离、震、巽、坎、艮、坤。第三个数字除以 6，余数是从下往上数的动爻。整除时按 8 或 6 算。动爻阴阳互换，就是变卦。',
  },
};
