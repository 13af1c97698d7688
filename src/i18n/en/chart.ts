import type { Translation } from '../words';
import type { chart as original } from '../zh-Hant/chart';

export const chart: Translation<typeof original> = {
  actions: { share: 'Share PDF', pairing: 'Compatibility', reading: 'Reading' },
  lunarBirthday:
    'The lunar year starts at New Year, and its day at midnight. A chart’s year and month follow the solar terms, and its day starts at 23:00, so the two can differ.',
  candidate: {
    label: 'The two possible charts',
    before: 'Before {{time}}',
    after: 'After {{time}}',
  },
  tapHint: 'Tap anything to see what it means',
  why: 'Why it is here',
  source: 'Source: {{source}}',
  relations: {
    title: 'Combinations and clashes',
    none: 'The pillars form no combination, clash, punishment, harm or break.',
  },
  strength: {
    title: 'Element strength',
    provisional: '{{verdict}} (provisional)',
    following: 'Some would read this chart as {{structure}}.',
    whyStructure: 'Why the {{structure}} structure?',
  },
  luck: {
    title: 'Luck periods',
    start: 'From age {{years}} yr {{months}} mo · {{direction}}',
    roughStart: 'From about age {{years}} yr {{months}} mo · {{direction}}',
    periods: 'Ten-year periods',
    years: 'Annual flows',
    months: 'Monthly flows of {{year}}',
    age: 'Age {{age}}',
    now: 'Now',
    key: 'The first period starts on {{startDate}}. Ages are completed years. Under each pillar are the ten gods of its stem and of its branch.',
    roughKey:
      'With the hour unknown, the start is counted from noon and may be two months out. Ages are completed years. Under each pillar are the ten gods of its stem and of its branch.',
  },
};
