import type { Translation } from '../words';
import type { chart as original } from '../zh-Hant/chart';

export const chart: Translation<typeof original> = {
  actions: { share: '分享 PDF', pairing: '合盘', reading: '命盘解读' },
  lunarBirthday:
    '农历的年从正月初一算起，日从午夜算起。八字的年、月则按节气，日从 23:00 算起，所以两者可能不同。',
  candidate: { label: '两种可能的命盘', before: '{{time}} 之前', after: '{{time}} 之后' },
  tapHint: '点按任一项查看说明',
  why: '为什么出现在这里',
  source: '出处：{{source}}',
  relations: { title: '刑冲合会', none: '四柱之间没有合、冲、刑、害、破。' },
  strength: {
    title: '五行强弱',
    provisional: '{{verdict}}（暂定）',
    following: '也有人会按{{structure}}来看这张命盘。',
    whyStructure: '为什么是{{structure}}？',
  },
  luck: {
    title: '大运',
    start: '{{years}} 岁 {{months}} 个月起运 · {{direction}}',
    roughStart: '约 {{years}} 岁 {{months}} 个月起运 · {{direction}}',
    periods: '十年大运',
    years: '流年',
    months: '{{year}} 年流月',
    age: '{{age}} 岁',
    now: '当前',
    key: '{{startDate}}起运，年龄为周岁。干支下方依次是天干与地支本气的十神。',
    roughKey:
      '时辰不详，按中午推算，起运可能相差两个月；年龄为周岁。干支下方依次是天干与地支本气的十神。',
  },
};
