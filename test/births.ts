import fc from 'fast-check';

import {
  buildChart,
  FIRST_DATE,
  fromDayNumber,
  ganzhiText,
  LAST_DATE,
  SIXTY,
  toDayNumber,
} from '@/engine';

/** A man's birth, from `1990-02-03 10:00`, `1990-02-03 10` (no minute) or `1990-02-03` (no hour). */
export function born(when, more = {}) {
  const [birthSolar, hour, minute] = when.split(/[ :]/);
  return {
    gender: 'M',
    birthSolar,
    birthHour: hour ? Number(hour) : null,
    birthMinute: minute ? Number(minute) : null,
    ...more,
  };
}

export const chartOf = (when, more) => buildChart(born(when, more));

/** `己巳 丁丑 己亥 —` */
export const pillarsText = ({ pillars }) =>
  pillars.map((pillar) => (pillar ? ganzhiText(pillar) : '—')).join(' ');

/** The reverse of `pillarsText`, giving bare stems and branches. */
export const pillarsFrom = (text) =>
  text.split(' ').map((name) => {
    const pillar = SIXTY.find((each) => ganzhiText(each) === name) ?? null;
    if (!pillar && name !== '—') throw new Error(`${name} is not one of the sixty pillars`);
    return pillar;
  });

/** Evenly spread, where fast-check's integers would crowd the ends of the range. */
const evenly = (min, max) => fc.noBias(fc.integer({ min, max }));

/** Any birth in the supported range, to the minute, at UTC+8. */
export const anyBirth = fc.record(
  {
    gender: fc.constantFrom('M', 'F'),
    birthSolar: evenly(toDayNumber(FIRST_DATE), toDayNumber(LAST_DATE)).map(fromDayNumber),
    birthHour: evenly(0, 23),
    birthMinute: evenly(0, 59),
  },
  { noNullPrototype: true },
);

export const sampleCharts = (count) => fc.sample(anyBirth, count).map(buildChart);
