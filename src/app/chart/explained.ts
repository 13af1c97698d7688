import type { ChartCandidate } from '@/engine';
import type { Topic } from '@/explain/chart';

/** What a part of the chart screen is given. */
export interface ExplainedProps {
  chart: ChartCandidate;
  onExplain: (topic: Topic) => void;
}
