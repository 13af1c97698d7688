export * from './dates';
export { type CalendarDay, calendarDay, type GridDay, monthGrid } from './days';
export { FIRST_LUNAR_YEAR, type LunarDate, lunarMonthsOf, toLunar, toSolar } from './lunar';
export { SOLAR_TERMS, type SolarTerm, solarTerms, type TermInstant } from './terms';
