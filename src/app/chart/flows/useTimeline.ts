import { useMemo } from 'react';

import {
  annualFlow,
  type ChartCandidate,
  type DatedMonth,
  datedMonths,
  type FlowJudgement,
  flowsOn,
  flowYearOf,
  judgeFlows,
  type LuckSpan,
  luckSpans,
  minorLuck,
} from '@/engine';
import { useToday } from '@/state/today';

/** A place in a life: indexes into the spans and the months, and a year. */
interface FlowPlace {
  span: number;
  year: number;
  month?: number;
}

/** It holds only for the chart that it was made on. */
export interface FlowPick extends FlowPlace {
  chart: ChartCandidate;
}

export interface Timeline {
  spans: readonly LuckSpan[];
  months: readonly DatedMonth[];
  /** Absent before the year of birth. */
  present?: FlowPlace;
  chosen: FlowPlace;
  /** The chosen period or 小運, the year and, if one is chosen, the month. */
  flows: readonly FlowJudgement[];
}

/**
 * With nothing picked, it stands on today's period and year. What a pick leaves alone stays the
 * same object, so that it is not drawn again.
 */
export function useTimeline(chart: ChartCandidate, pick: FlowPick | undefined): Timeline {
  const today = useToday();
  const spans = useMemo(() => luckSpans(chart, today), [chart, today]);
  const now = flowsOn(chart, today);
  const present = now.year === flowYearOf(today) ? now : undefined;
  const chosen: FlowPlace = pick?.chart === chart ? pick : { span: now.span, year: now.year };
  const { span, year, month } = chosen;

  const luck = spans[span]?.period;
  const months = useMemo(() => datedMonths(chart, year), [chart, year]);
  const ofPeriod = useMemo(() => judgeFlows(chart, { luck }), [chart, luck]);
  const ofYear = useMemo(() => {
    const minor = luck ? null : minorLuck(chart, year);
    const flows = judgeFlows(chart, { luck, minor, annual: annualFlow(chart, year) });
    return flows.filter(({ label }) => label !== 'luck');
  }, [chart, luck, year]);
  const ofMonth = month === undefined ? [] : judgeFlows(chart, { monthly: months[month] });

  return { spans, months, present, chosen, flows: [...ofPeriod, ...ofYear, ...ofMonth] };
}
