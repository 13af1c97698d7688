import { FIRST_DATE } from '../calendar/dates';
import type { RegionDescriptor } from './region';
import { entriesOf, lunar, namesOf, type Rule, term } from './rules';

/** Kept on the mainland and in Taiwan alike. */
export const SHARED_FESTIVALS = [
  ['除夕', lunar(1, 0)],
  ['春節', lunar(1, 1)],
  ['元宵節', lunar(1, 15)],
  ['清明節', term('清明')],
  ['端午節', lunar(5, 5)],
  ['七夕', lunar(7, 7)],
  ['中元節', lunar(7, 15)],
  ['中秋節', lunar(8, 15)],
  ['重陽節', lunar(9, 9)],
  ['冬至', term('冬至')],
] as const satisfies readonly Rule[];

const FESTIVALS = [
  ...SHARED_FESTIVALS,
  ['龍抬頭', lunar(2, 2)],
  ['臘八節', lunar(12, 8)],
  ['小年', lunar(12, 23)],
] as const satisfies readonly Rule[];

/** The traditional festivals. No government announces them, so nothing revises them. */
export const china = {
  yearOf: (year) => ({
    entries: entriesOf(FESTIVALS, year, 'festival'),
    provisional: false,
    revised: FIRST_DATE,
  }),
  names: namesOf(FESTIVALS),
  isOnByDefault: true,
  ownsItsFestivals: true,
} satisfies RegionDescriptor;
