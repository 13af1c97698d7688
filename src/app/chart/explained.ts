import type { ChartCandidate } from '@/engine';
import type { Topic } from '@/explain/chart';
import type { Explanation } from '@/explain/explanation';
import type { Profile } from '@/types/profile';

/** A term of the chart, or words that are ready to show. */
export type Subject = Topic | Explanation;

/** What a part of the chart screen is given. */
export interface ExplainedProps {
  chart: ChartCandidate;
  onExplain: (subject: Subject) => void;
}

export interface ChartViewProps extends ExplainedProps {
  profile: Profile;
}
