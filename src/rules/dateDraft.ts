import {
  dateParts,
  type DateParts,
  daysInMonth,
  EngineError,
  type IsoDate,
  isoDate,
  lunarMonthsOf,
  toLunar,
  toSolar,
} from '@/engine';

export type CalendarKind = 'solar' | 'lunar';

/** A date as far as it has been entered. */
export interface DateDraft extends Partial<DateParts> {
  calendar: CalendarKind;
  isLeapMonth: boolean;
}

/** Holds neither a date nor an error while a part is still missing. */
export interface DraftOutcome {
  date?: IsoDate;
  error?: EngineError;
}

export function emptyDraft(calendar: CalendarKind = 'solar'): DateDraft {
  return { calendar, isLeapMonth: false };
}

export function draftOf(date: IsoDate, calendar: CalendarKind = 'solar'): DateDraft {
  if (calendar === 'solar') return { ...emptyDraft(), ...dateParts(date) };
  const { lunarYear: year, lunarMonth: month, lunarDay: day, isLeapMonth } = toLunar(date);
  return { calendar, year, month, day, isLeapMonth };
}

export function resolveDraft({ calendar, year, month, day, isLeapMonth }: DateDraft): DraftOutcome {
  if (year === undefined || month === undefined || day === undefined) return {};
  try {
    if (calendar === 'solar') return { date: isoDate(dateParts(isoDate({ year, month, day }))) };
    return { date: toSolar({ lunarYear: year, lunarMonth: month, lunarDay: day, isLeapMonth }) };
  } catch (error) {
    if (error instanceof EngineError) return { error };
    throw error;
  }
}

/** A whole date stays the same day in the other calendar; a partial one keeps its numbers. */
export function inCalendar(draft: DateDraft, calendar: CalendarKind): DateDraft {
  const { date } = resolveDraft(draft);
  return date ? draftOf(date, calendar) : { ...draft, calendar, isLeapMonth: false };
}

export function leapMonthOf(lunarYear: number): number | undefined {
  return lunarMonthsOf(lunarYear).find((month) => month.isLeapMonth)?.lunarMonth;
}

/** The draft with some parts changed. Its leap flag lasts only while the month has a leap twin. */
export function withParts(draft: DateDraft, parts: Partial<DateDraft>): DateDraft {
  const next = { ...draft, ...parts };
  const isLeapMonth =
    next.isLeapMonth && next.year !== undefined && leapMonthOf(next.year) === next.month;
  return { ...next, isLeapMonth };
}

/** How many days to offer: those of the chosen month, or the most that any month has. */
export function daysToOffer({ calendar, year, month, isLeapMonth }: DateDraft): number {
  const isChosen = year !== undefined && month !== undefined;
  if (calendar === 'solar') return isChosen ? daysInMonth(year, month) : 31;
  const months = isChosen ? lunarMonthsOf(year) : [];
  return months.find((m) => m.lunarMonth === month && m.isLeapMonth === isLeapMonth)?.days ?? 30;
}
