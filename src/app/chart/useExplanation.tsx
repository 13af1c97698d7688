import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplanationSheet } from '@/components/ExplanationSheet/ExplanationSheet';
import type { ChartCandidate } from '@/engine';
import { explain, type Topic } from '@/explain/chart';

/** What a part of the chart screen is given. */
export interface ExplainedProps {
  chart: ChartCandidate;
  onExplain: (topic: Topic) => void;
}

export function useExplanation(chart: ChartCandidate): {
  open: (topic: Topic) => void;
  sheet: ReactNode;
} {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<Topic>();

  return {
    open: setTopic,
    sheet: topic && (
      <ExplanationSheet
        explanation={explain(t, chart, topic)}
        onClose={() => setTopic(undefined)}
      />
    ),
  };
}
