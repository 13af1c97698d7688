export type { DoubleHourLuck } from './adapter';
export { type DayAlmanac, dayAlmanac } from './dayAlmanac';
export * from './goodDays';
export * from './vocabulary';
export * from './birthYears';
export * from './taiSui';
