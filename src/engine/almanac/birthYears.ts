import { checkYear, dateParts } from '../calendar/dates';
import { isBeforeNewYear } from '../calendar/lunar';
import { pillarsOfBirth } from '../chart/build';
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

/** As `MM-DD`. On any clock, 立春 falls within these days. */
const SPRING = { from: '02-02', to: '02-06' };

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
  const date = dateParts(birthSolar);
  const day = birthSolar.slice(5);
  const placeIf = (isBefore: boolean): number => yearPlace(isBefore ? date.year - 1 : date.year);
  const [place = placeIf(day < SPRING.from), otherSide = place] =
    day >= SPRING.from && day <= SPRING.to
      ? pillarsOfBirth(person.birth).map((pillars) => pillars && placeOf(pillars[0]))
      : [];
  const first = yearAt(place, 'spring');
  if (otherSide !== place) return [first, yearAt(otherSide, 'otherSide')];
  const byNewYear = placeIf(isBeforeNewYear(date));
  return byNewYear === place ? [first] : [first, yearAt(byNewYear, 'newYear')];
}
