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
export interface FlowPlace {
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

/** With nothing picked, it stands on today's period and year. */
export function useTimeline(chart: ChartCandidate, pick: FlowPick | undefined): Timeline {
  const today = useToday();
  const spans = luckSpans(chart, today);
  const now = flowsOn(chart, today);
  const present = now.year === flowYearOf(today) ? now : undefined;
  const chosen: FlowPlace = pick?.chart === chart ? pick : { span: now.span, year: now.year };
  const months = datedMonths(chart, chosen.year);
  const luck = spans[chosen.span]?.period;
  const flows = judgeFlows(chart, {
    luck,
    minor: luck ? null : minorLuck(chart, chosen.year),
    annual: annualFlow(chart, chosen.year),
    monthly: chosen.month === undefined ? null : months[chosen.month],
  });

  return { spans, months, present, chosen, flows };
}
