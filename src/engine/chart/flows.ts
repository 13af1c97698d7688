import {
  dateParts,
  dayNumberOf,
  type IsoDate,
  SOLAR_TERMS,
  type SolarTerm,
  type TermInstant,
} from '../calendar';
import { monthPlaceOfJie, termDay, termInstant, termNumberOf } from '../calendar/terms';
import { yearPlace } from '../cycle';
import { YEARS_A_PERIOD } from './luck';
import { dayMasterOf, flowsSeenBy } from './pillars';
import type { ChartCandidate, Flow, LuckPeriod } from './types';

export interface AnnualFlow extends Flow {
  /** It runs from 立春 of this year to the next 立春. */
  readonly year: number;
}

export interface MonthlyFlow extends Flow {
  /** The year of the annual flow that it belongs to, although 小寒 falls in the next January. */
  readonly year: number;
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
  const flows: AnnualFlow[] = [];
  for (let n = 0; n < YEARS_A_PERIOD; n += 1) flows[n] = annualFlow(chart, startYear + n);
  return flows;
}

/** The twelve months from 立春. No term's instant is computed: ask `monthlyFlowStart` for it. */
export function monthlyFlows(chart: ChartCandidate, year: number): MonthlyFlow[] {
  const flows = flowsSeenBy(dayMasterOf(chart));
  const spring = termNumberOf(year, '立春');
  const first = monthPlaceOfJie(spring);
  const months: MonthlyFlow[] = [];
  for (let n = 0; n < 12; n += 1) {
    const { stem, branch, tenGod, branchTenGod } = flows[(first + n) % 60] as Flow;
    const term = SOLAR_TERMS[(spring + 2 * n) % 24] as SolarTerm;
    months[n] = { year, term, stem, branch, tenGod, branchTenGod };
  }
  return months;
}

/** When a monthly flow begins. Its date may lie past 2100. */
export function monthlyFlowStart({ year, term }: MonthlyFlow): TermInstant {
  return termInstant(termNumberOf(term === '小寒' ? year + 1 : year, term));
}

/** The year of the annual flow that holds a date. It turns on the day of 立春. */
export function flowYearOf(date: IsoDate): number {
  const { year, month, day } = dateParts(date);
  return dayNumberOf(year, month, day) < termDay(termNumberOf(year, '立春')) ? year - 1 : year;
}
