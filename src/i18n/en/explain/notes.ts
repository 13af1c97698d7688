import type { Translation } from '../../words';
import type { notes as original } from '../../zh-Hant/explain/notes';

export const notes: Translation<typeof original> = {
  short: {
    beforeSpring: 'Before Start of Spring: still a {{pillar}} year',
    afterSpring: 'After Start of Spring: already a {{pillar}} year',
    lateNight: 'After 23:00: the next day’s pillar',
    previousDay: 'Corrected to the day before',
    summerTime: 'Summer time removed',
    wartime: 'Wartime clock removed',
    solarTime: 'True solar time {{solar}}',
    skippedTime: 'The clock skipped {{clock}}',
    repeatedTime: '{{clock}} came twice',
    termUncertain: 'Either side of {{term}}',
    termChosen: 'Born {{side}} {{term}}',
    lateZi: 'Late Zi school: the day turns at midnight',
    dayAssumed: 'Assumes a birth before 23:00',
    twoHours: 'Either the {{first}} or the {{second}}',
    termAbroad: '{{term}} came at {{time}} on {{date}}, local time',
  },
  full: {
    beforeSpring:
      'The year pillar turns at the Start of Spring, not on 1 January or at Lunar New Year. This birth came before it, so the year pillar is still {{pillar}}.',
    afterSpring:
      'The year pillar turns at the Start of Spring. This birth came after it, although before Lunar New Year, so the year pillar is already {{pillar}}.',
    lateNight:
      'The day pillar turns at 23:00. The time used for the chart is past that, so the day pillar is the next day’s, {{pillar}}. The lunar birthday does not change.',
    previousDay:
      'The corrected time falls before 23:00 on the day before, so the day pillar is that day’s, {{pillar}}. The lunar birthday does not change.',
    summerTime: 'Summer time: {{clock}} on the clock is {{standard}} standard time.',
    wartime:
      'Wartime clock: {{clock}} on the clock is {{standard}} in the place’s earlier standard time.',
    solarTime: 'True solar time: {{clock}} on the clock is {{solar}} by the Sun at the birthplace.',
    skippedTime:
      'The clocks went forward that day and skipped {{clock}}. It is read as a clock not yet changed, so please check the time of birth.',
    repeatedTime: 'The clocks went back that day, so {{clock}} came twice; {{choice}}.',
    termUncertain:
      '{{term}} came at {{time}} at the birthplace, and the birth could lie on either side, so the {{pillars}} could differ. This chart assumes a birth {{side}} the term, {{odds}}.',
    termChosen:
      '{{term}} came at {{time}} at the birthplace. As you chose, a birth {{side}} it sets the {{pillars}}.',
    lateZi:
      'By the Late Zi school, which you chose, the day does not turn until midnight, so the day pillar is {{pillar}}. The hour stem still comes from the next day. By default the day turns at 23:00.',
    dayAssumed:
      'The exact time is not known, so this chart assumes a birth before 23:00 standard time. After that, the day pillar would be the next day’s, {{pillar}}, with another Day Master.',
    twoHours:
      'This hour spans two double-hours: the {{first}} until {{clock}} on the clock, and then the {{second}}. With no minute given, the first is assumed.',
    termAbroad:
      'Almanacs give solar terms in UTC+8. On the birthplace’s clock, {{term}} came at {{time}} on {{date}}, so the birth is {{side}} it. That sets the {{pillars}}.',
  },
  side: {
    before: 'before',
    after: 'after',
  },
  odds: {
    likelier: 'which is the likelier',
    other: 'which is the less likely',
  },
  turned: {
    month: 'month pillar',
    year: 'year and month pillars',
  },
  choice: {
    first: 'as you chose, the first is used',
    second: 'as you chose, the second is used',
    assumed: 'the first is assumed',
  },
};
