import { type Branch, ganzhiAt, placeOf, STEMS } from '../cycle';
import { inCycle, shared, tabulated } from '../util';
import {
  asOne,
  betterFirst,
  type DayFactor,
  type DayFactorName,
  oneEach,
  type Weighed,
} from './factors';
import { hoursOf } from './hours';
import type { PlacedDay } from './marks';
import { type Party, struckBack } from './party';
import { agreementsOf, clashedBy } from './zodiac';

export interface GoodHour extends Weighed {
  readonly branch: Branch;
  /** `HH:MM`. */
  readonly from: string;
  readonly to: string;
}

/** 07:00 to 16:59. */
const DAYTIME = '辰巳午未申';
/** An hour whose stem is this far on from the day's is 五不遇. */
const STEMS_TO_UNMET = 6;

/** A day pillar's daytime hours, less its 日破. */
const daytimeOf = tabulated(60, (place): readonly GoodHour[] => {
  const day = ganzhiAt(place);
  const unmet = inCycle(STEMS, place + STEMS_TO_UNMET);
  const offered = hoursOf(place).filter((hour) => DAYTIME.includes(hour.branch) && !hour.breaksDay);
  return shared(
    offered.map(({ branch, from, to, pillar, lucky }) => {
      const agreements = agreementsOf(day, branch);
      return {
        branch,
        from,
        to,
        cautions: asOne(pillar.stem === unmet ? ['五不遇'] : []),
        merits: [
          ...asOne(lucky ? ['黃道'] : []),
          ...asOne(agreements.filter((name) => name === '六合' || name === '三合')),
          ...asOne(agreements.filter((name) => name === '貴人' || name === '祿')),
        ],
      };
    }),
  );
});

function cautioned({ branch, from, to, cautions, merits }: GoodHour, more: DayFactor[]): GoodHour {
  return { branch, from, to, cautions: cautions.concat(more), merits };
}

/** A day's hours as they stand for anyone. */
export function openHours({ place, monthPlace, year }: PlacedDay): GoodHour[] {
  const againstMonth = clashedBy(monthPlace).branch;
  const againstYear = clashedBy(placeOf(year)).branch;
  return daytimeOf(place).map((hour) => {
    const clashes: DayFactorName[] = [];
    if (hour.branch === againstMonth) clashes.push('沖月');
    if (hour.branch === againstYear) clashes.push('沖年');
    return clashes.length > 0 ? shared(cautioned(hour, oneEach(clashes))) : hour;
  });
}

/** Those of a day's hours that suit a party, best first. `branches` are the year's, month's and day's. */
export function hoursFor(party: Party, hours: readonly GoodHour[], branches: string): GoodHour[] {
  const suited: GoodHour[] = [];
  hours.forEach((hour) => {
    const { clashed, killed } = party.on(hour.branch);
    if (clashed.length > 0 || struckBack(party, branches + hour.branch).length > 0) return;
    suited.push(killed.length > 0 ? cautioned(hour, asOne(['三殺'], killed)) : hour);
  });
  return suited.sort((one, other) => betterFirst(one, other) || (one.from < other.from ? -1 : 1));
}
