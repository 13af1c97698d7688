export type { LunarMonth } from './adapter';
export * from './dates';
export { FIRST_LUNAR_YEAR, type LunarDate, lunarMonthsOf, toLunar, toSolar } from './lunar';
export { SOLAR_TERMS, type SolarTerm, solarTerms, type TermInstant } from './terms';
