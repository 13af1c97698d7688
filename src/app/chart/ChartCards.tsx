import { memo, type ReactElement, useDeferredValue } from 'react';

import { ExtraPillarsCard } from './ExtraPillarsCard';
import { LuckCard } from './LuckCard';
import { RelationsCard } from './RelationsCard';
import { StrengthCard } from './StrengthCard';
import type { ExplainedProps } from './useExplanation';

/** The table fills the first view, so the cards under it wait for the next frame. */
export const ChartCards = memo(function ChartCards(props: ExplainedProps): ReactElement | null {
  if (!useDeferredValue(true, false)) return null;

  return (
    <>
      <RelationsCard {...props} />
      <ExtraPillarsCard {...props} />
      <StrengthCard {...props} />
      <LuckCard chart={props.chart} />
    </>
  );
});
