import { dateParts, daysLater, type IsoDate, type Occurrence, occurrencesOf } from '@/engine';
import { DEFAULT_REMINDER, type OwnDate, type OwnDateFields } from '@/types/ownDate';
import type { Profile } from '@/types/profile';

import { type CalendarKind, draftOf } from './dateDraft';

export type OwnOccurrence = Occurrence<OwnDate>;

/** Every yearly date comes round within this, the longest lunar year included. */
export const YEAR_AHEAD_DAYS = 390;

/** The next day of each date that comes within a year, soonest first. */
export function nextOccurrences(dates: readonly OwnDate[], today: IsoDate): OwnOccurrence[] {
  const seen = new Set<OwnDate>();
  return occurrencesOf(dates, today, daysLater(today, YEAR_AHEAD_DAYS)).filter(
    ({ kept }) => !seen.has(kept) && seen.add(kept),
  );
}

/** The same on every device, so that neither a second tap nor a backup doubles a birthday. */
export function birthdayId(profileId: string, calendar: CalendarKind): string {
  return `${profileId}-${calendar}`;
}

export function birthdayOf({ name, birthSolar }: Profile, calendar: CalendarKind): OwnDateFields {
  return {
    ...dayCalled(name, birthSolar),
    ...draftOf(birthSolar, calendar),
    kind: 'birthday',
    repeat: 'yearly',
  };
}

/** One day, such as that chosen for a wedding. */
export function dayCalled(title: string, date: IsoDate): OwnDateFields {
  return {
    title,
    kind: 'other',
    repeat: 'once',
    calendar: 'solar',
    ...dateParts(date),
    isLeapMonth: false,
    reminder: DEFAULT_REMINDER,
  };
}
