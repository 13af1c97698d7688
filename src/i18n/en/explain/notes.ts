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
