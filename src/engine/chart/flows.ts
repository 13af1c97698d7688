import {
  dateParts,
  dayNumberOf,
  type IsoDate,
  SOLAR_TERMS,
  type SolarTerm,
  type TermInstant,
} from '../calendar';
import { termDay } from '../calendar/adapter';
import { monthPlaceOfJie, termInstant, termNumberOf } from '../calendar/terms';
import { type Stem, yearPlace } from '../cycle';
import { inCycle, remembered, shared, tabulated } from '../util';
import { YEARS_A_PERIOD } from './luck';
import { dayMasterOf, flowsSeenBy } from './pillars';
import type { ChartCandidate, Flow, LuckPeriod } from './types';

interface AnnualFlow extends Flow {
  /** It runs from 立春 of this year to the next 立春. */
  readonly year: number;
}

interface MonthlyFlow extends Flow {
  /** The 節 that opens it. */
  readonly term: SolarTerm;
}

export function annualFlow(chart: ChartCandidate, year: number): AnnualFlow {
  const flows = flowsSeenBy(dayMasterOf(chart));
  const { stem, branch, tenGod, branchTenGod } = flows[yearPlace(year)] as Flow;
  return { year, stem, branch, tenGod, branchTenGod };
}

/** The ten years from the one in which a period starts. */
export function annualFlows(chart: ChartCandidate, { startYear }: LuckPeriod): AnnualFlow[] {
  const flows = new Array<AnnualFlow>(YEARS_A_PERIOD);
  for (let n = 0; n < YEARS_A_PERIOD; n += 1) flows[n] = annualFlow(chart, startYear + n);
  return flows;
}

/** The months' pillars come round again every five years. */
const YEARS_A_ROUND = 5;

const monthsSeenBy = remembered((dayMaster: Stem) =>
  tabulated(YEARS_A_ROUND, (yearOfRound): readonly MonthlyFlow[] =>
    shared(
      Array.from({ length: 12 }, (_, n) => {
        const jie = termNumberOf(yearOfRound, '立春') + 2 * n;
        return {
          term: inCycle(SOLAR_TERMS, jie),
          ...inCycle(flowsSeenBy(dayMaster), monthPlaceOfJie(jie)),
        };
      }),
    ),
  ),
);

/** The twelve months from 立春. No term's instant is computed: ask `monthlyFlowStart` for it. */
export function monthlyFlows(chart: ChartCandidate, year: number): readonly MonthlyFlow[] {
  return monthsSeenBy(dayMasterOf(chart))(year % YEARS_A_ROUND);
}

/** When a month of the annual flow `year` begins. Its date may lie past 2100. */
export function monthlyFlowStart(year: number, { term }: MonthlyFlow): TermInstant {
  return termInstant(termNumberOf(term === '小寒' ? year + 1 : year, term));
}

/** The year of the annual flow that holds a date. It turns on the day of 立春. */
export function flowYearOf(date: IsoDate): number {
  const { year, month, day } = dateParts(date);
  return dayNumberOf(year, month, day) < termDay(termNumberOf(year, '立春')) ? year - 1 : year;
}
