import ical, {
  ICalAlarmRelatesTo,
  ICalAlarmType,
  type ICalEvent,
  ICalEventTransparency,
} from 'ical-generator';

import {
  daysLater,
  type IsoDate,
  occurrencesOf,
  REPEATS,
  SECONDS_A_DAY,
  toDayNumber,
} from '@/engine';
import type { Translate } from '@/i18n/instance';
import { occurrenceLines, occurrenceTitle } from '@/i18n/ownDates';
import type { OwnDate, Reminder } from '@/types/ownDate';

import { newId } from './ids';

/** Calendar apps cannot repeat by the moon, so each day is an event of its own. */
export const EXPORTED_YEARS = { once: 200, yearly: 10, monthly: 2 } as const;

const DAYS_A_YEAR = 365.25;

function addAlarm(event: ICalEvent, { daysBefore, time }: Reminder): void {
  const triggerBefore = daysBefore * SECONDS_A_DAY - Date.parse(`1970-01-01T${time}:00Z`) / 1000;
  // Unless this method is called, the library counts a time on the day itself from the day's end.
  event
    .createAlarm({ type: ICalAlarmType.display, triggerBefore })
    .relatesTo(ICalAlarmRelatesTo.start);
}

function midnightOf(dayNumber: number): Date {
  return new Date(dayNumber * SECONDS_A_DAY * 1000);
}

/** The dates' coming days as iCalendar text, or undefined if all of them are past. */
export function calendarFile(
  t: Translate,
  dates: readonly OwnDate[],
  today: IsoDate,
): string | undefined {
  // The library calls this for every event. Hermes lacks it, as do pages served over plain HTTP.
  crypto.randomUUID ??= newId as typeof crypto.randomUUID;

  const coming = REPEATS.flatMap((repeat) =>
    occurrencesOf(
      dates.filter((date) => date.repeat === repeat),
      today,
      daysLater(today, Math.floor(EXPORTED_YEARS[repeat] * DAYS_A_YEAR)),
    ),
  );
  if (coming.length === 0) return undefined;

  const file = ical({ name: t('ownDates.title'), prodId: '//Almanac Bazi//Own dates//EN' });
  for (const occurrence of coming) {
    const { id, reminder, createdAt, updatedAt } = occurrence.kept;
    const day = toDayNumber(occurrence.date);
    const event = file.createEvent({
      id: `${id}-${occurrence.turn}@almanac-bazi`,
      // An event that is imported again replaces the old one only if this has grown.
      sequence: Math.max(0, Math.floor((Date.parse(updatedAt) - Date.parse(createdAt)) / 1000)),
      stamp: new Date(updatedAt),
      allDay: true,
      start: midnightOf(day),
      end: midnightOf(day + 1),
      // The format can hold no control character but a tab and a line break.
      summary: occurrenceTitle(t, occurrence).replace(/(?![\t\r\n])\p{Cc}/gu, ' '),
      description: occurrenceLines(t, occurrence).join('\n'),
      transparency: ICalEventTransparency.TRANSPARENT,
    });
    if (reminder) addAlarm(event, reminder);
  }
  return file.toString();
}
