import { checkYear, dateParts } from '../calendar/dates';
import { toLunar } from '../calendar/lunar';
import { buildChart } from '../chart/build';
import type { Birth } from '../chart/types';
import { type Animal, animalOf, type Ganzhi, ganzhiAt, placeOf, yearPlace } from '../cycle';

/** Someone as the almanac needs to know them. */
export type Born = { birth: Birth } | { birthYear: number };

export interface BirthYear {
  readonly pillar: Ganzhi;
  readonly animal: Animal;
  /** What turns the year: 立春, New Year, or the less likely side of 立春 for a birth on its edge. */
  readonly by: 'spring' | 'newYear' | 'otherSide';
}

export type BirthYears = readonly [BirthYear] | readonly [BirthYear, BirthYear];

/** As `MM-DD`. On any clock, 立春 and New Year fall within these days. */
const SPRING = { from: '02-02', to: '02-06' };
const NEW_YEAR = { from: '01-21', to: '02-20' };

function yearAt(place: number, by: BirthYear['by']): BirthYear {
  const pillar = ganzhiAt(place);
  return { pillar, animal: animalOf(pillar.branch), by };
}

/**
 * The year pillar of a birth, then the other one that about 2% of people may also go by.
 * Most births need no astronomy, so it is cheap for a long list of people.
 */
export function birthYears(person: Born): BirthYears {
  if (!('birth' in person)) {
    checkYear(person.birthYear);
    return [yearAt(yearPlace(person.birthYear), 'spring')];
  }
  const { birthSolar } = person.birth;
  const { year } = dateParts(birthSolar);
  const day = birthSolar.slice(5);
  const chart = day >= SPRING.from && day <= SPRING.to ? buildChart(person.birth) : undefined;
  const place = chart ? placeOf(chart.pillars[0]) : yearPlace(day < SPRING.from ? year - 1 : year);
  const first = yearAt(place, 'spring');
  if (chart?.alternative)
    return [first, yearAt(placeOf(chart.alternative.pillars[0]), 'otherSide')];
  if (day < NEW_YEAR.from || day > NEW_YEAR.to) return [first];
  const byNewYear = yearPlace(toLunar(birthSolar).lunarYear);
  return byNewYear === place ? [first] : [first, yearAt(byNewYear, 'newYear')];
}
