export * from './anniversaries';
export * from './dates';
export { type CalendarDay, calendarDay, type GridDay, monthGrid, termOn } from './days';
export {
  FIRST_LUNAR_YEAR,
  isMoonDay,
  type LunarDate,
  lunarMonthsOf,
  toLunar,
  toSolar,
} from './lunar';
export * from './rokuyo';
export { SOLAR_TERMS, type SolarTerm, solarTerms, type TermInstant } from './terms';
