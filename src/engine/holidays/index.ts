export {
  type Holiday,
  HOLIDAY_KINDS,
  isDayOff,
  type Region,
  REGIONS,
  replacesYear,
} from './holiday';
export { type HolidayName, holidays } from './holidays';
export * from './observances';
export { type OfficialDay, taiwanRowsFromOfficial } from './taiwanOfficial';
