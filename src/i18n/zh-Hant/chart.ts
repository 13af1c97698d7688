export const chart = {
  actions: { share: '分享 PDF', pairing: '合盤', reading: '命盤解讀' },
  lunarBirthday:
    '農曆的年從正月初一算起，日從午夜算起。八字的年、月則依節氣，日從 23:00 算起，所以兩者可能不同。',
  candidate: { label: '兩種可能的命盤', before: '{{time}} 之前', after: '{{time}} 之後' },
  tapHint: '點選任一項可看說明',
  why: '為什麼出現在這裡',
  source: '出處：{{source}}',
  relations: { title: '刑沖合會', none: '四柱之間沒有合、沖、刑、害、破。' },
  strength: {
    title: '五行強弱',
    provisional: '{{verdict}}（暫定）',
    following: '也有人會以{{structure}}來看這張命盤。',
    whyStructure: '為什麼是{{structure}}？',
  },
  luck: {
    title: '大運',
    start: '{{years}} 歲 {{months}} 個月起運 · {{direction}}',
    roughStart: '約 {{years}} 歲 {{months}} 個月起運 · {{direction}}',
    periods: '十年大運',
    years: '流年',
    months: '{{year}} 年流月',
    age: '{{age}} 歲',
    now: '現在',
    key: '{{startDate}}起運，年齡為足歲。干支下方依序是天干與地支本氣的十神。',
    roughKey:
      '時辰不詳，以中午推算，起運可能相差兩個月；年齡為足歲。干支下方依序是天干與地支本氣的十神。',
  },
} as const;
