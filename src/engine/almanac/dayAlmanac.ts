import { dateParts, dayNumberOf, type IsoDate } from '../calendar/dates';
import { jieOfDay } from '../calendar/days';
import { monthPlaceOfJie } from '../calendar/terms';
import { type Animal, animalOf, dayPlace, type Ganzhi } from '../cycle';
import { type CellAlmanac, cellAlmanac, type PillarAlmanac, pillarAlmanac } from './adapter';
import { type DoubleHourLuck, hoursOf } from './hours';
import { cellOf } from './spirits';
import { clashedBy } from './zodiac';

export interface DayAlmanac extends CellAlmanac, PillarAlmanac {
  readonly date: IsoDate;
  readonly clash: Animal;
  /** The year of birth that the day clashes with most. */
  readonly clashPillar: Ganzhi;
  readonly hours: readonly DoubleHourLuck[];
}

/** The month turns on the day of its 節, whatever the hour. */
export function dayAlmanac(date: IsoDate): DayAlmanac {
  const { year, month, day } = dateParts(date);
  const dayNumber = dayNumberOf(year, month, day);
  const place = dayPlace(dayNumber);
  const monthPlace = monthPlaceOfJie(jieOfDay(dayNumber, year, month));
  const clashPillar = clashedBy(place);
  const cell = cellAlmanac(cellOf(monthPlace, place));
  const { evilDirection, directions } = pillarAlmanac(place);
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
    hours: hoursOf(place),
  };
}
