import { dateParts, dayNumberOf, type IsoDate } from '../calendar/dates';
import { jieOfDay } from '../calendar/days';
import { monthPlaceOfJie } from '../calendar/terms';
import { type Animal, animalOf, dayPlace, type Ganzhi, ganzhiAt } from '../cycle';
import {
  type CellAlmanac,
  cellAlmanac,
  cellOf,
  type PillarAlmanac,
  pillarAlmanac,
} from './adapter';

export interface DayAlmanac extends CellAlmanac, PillarAlmanac {
  readonly date: IsoDate;
  readonly clash: Animal;
  /** The year of birth that the day clashes with most. */
  readonly clashPillar: Ganzhi;
}

/** Six places back, the branch is the opposite one and the stem is the one that the day's controls. */
const PLACES_TO_CLASH = -6;

/** The month turns on the day of its 節, whatever the hour. */
export function dayAlmanac(date: IsoDate): DayAlmanac {
  const { year, month, day } = dateParts(date);
  const dayNumber = dayNumberOf(year, month, day);
  const place = dayPlace(dayNumber);
  const monthPlace = monthPlaceOfJie(jieOfDay(dayNumber, year, month));
  const clashPillar = ganzhiAt(place + PLACES_TO_CLASH);
  const cell = cellAlmanac(cellOf(monthPlace, place));
  const { evilDirection, directions, hours } = pillarAlmanac(place);
  // Spreading the two would cost more than all the rest.
  return {
    date,
    clash: animalOf(clashPillar.branch),
    clashPillar,
    suitable: cell.suitable,
    avoid: cell.avoid,
    caution: cell.caution,
    luckySpirits: cell.luckySpirits,
    balefulSpirits: cell.balefulSpirits,
    evilDirection,
    directions,
    hours,
  };
}
