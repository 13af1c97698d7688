export { type Holiday, holidays, isDayOff, replacesYear } from './holidays';
export * from './observances';
export { HOLIDAY_KINDS, type HolidayKind } from './region';
export * from './regions';
export { type OfficialDay, taiwanRowsFromOfficial } from './taiwanOfficial';
export { isYaDay, type WorshipDay, worshipDaysOn } from './worship';
