import type { DayAlmanac } from '@/engine';
import type { DayTopic } from '@/explain/almanac';

/** What each card of the day page is given. */
export interface DayCardProps {
  almanac: DayAlmanac;
  onExplain: (topic: DayTopic) => void;
}
