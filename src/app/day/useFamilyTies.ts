import { useMemo } from 'react';

import { DAY_TIES, type DayTie, dayTies, ganzhiText, type IsoDate } from '@/engine';
import type { TiedPerson } from '@/explain/almanac';
import { isFamily } from '@/rules/profile';
import { type KnownPerson, usePeople } from '@/state/people';

function tiedOn(date: IsoDate, people: readonly KnownPerson[]): TiedPerson[] {
  // However many people there are, they share a few dozen years of birth.
  const byYears: Record<string, DayTie[]> = {};
  const tied = people.flatMap(({ profile, years }): TiedPerson[] => {
    if (!isFamily(profile)) return [];
    const key = years.map(({ pillar }) => ganzhiText(pillar)).join();
    const [first, ...rest] = (byYears[key] ??= dayTies(date, years));
    return first ? [{ id: profile.id, name: profile.name, years, ties: [first, ...rest] }] : [];
  });
  return DAY_TIES.flatMap((tie) => tied.filter(({ ties }) => ties[0] === tie));
}

/** Those of the family whom a day clashes with, then those whom it agrees with. */
export function useFamilyTies(date: IsoDate): TiedPerson[] {
  const people = usePeople();
  return useMemo(() => tiedOn(date, people ?? []), [date, people]);
}
