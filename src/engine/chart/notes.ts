import { dayNumberOf } from '../calendar';
import { moonOfDay, newMoonDay } from '../calendar/adapter';
import { lunarOfDay } from '../calendar/lunar';
import { yearOfJie } from '../calendar/terms';
import { ganzhiAt } from '../cycle';
import { doubleHoursOf, type Moment } from './moment';
import type { ChartNote, Four } from './types';

/** In the supported range, a lunar year begins from 21 January to 20 February. */
const NEW_YEAR_SPAN = { january: 21, february: 20 };

function isBeforeNewYear({ date, dayNumber }: Moment): boolean {
  if (date.month !== 2 || date.day >= NEW_YEAR_SPAN.february) return false;
  // Numbering the months costs more than a whole chart, and only a new moon on the span's first
  // day can be either month 12 or month 1.
  const early = dayNumberOf(date.year, 1, NEW_YEAR_SPAN.january) - newMoonDay(moonOfDay(dayNumber));
  return early === 0 ? lunarOfDay(dayNumber, date.year).lunarYear < date.year : early > 0;
}

/** Why the pillars at `places` may not be those that their owner expects. */
export function notesOf(moment: Moment, jie: number, places: Four<number>): ChartNote[] {
  const notes: ChartNote[] = moment.timing.notes.slice();
  if (yearOfJie(jie) < moment.date.year) {
    notes.unshift({ kind: 'beforeSpring', pillar: ganzhiAt(places[0]) });
  } else if (isBeforeNewYear(moment)) {
    notes.unshift({ kind: 'afterSpring', pillar: ganzhiAt(places[0]) });
  }
  const hours = doubleHoursOf(moment) ?? 0;
  if (hours < 0 || hours >= 12) {
    notes.push({ kind: hours < 0 ? 'previousDay' : 'lateNight', pillar: ganzhiAt(places[2]) });
  }
  return notes;
}
