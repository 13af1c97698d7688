import { memo, type ReactElement } from 'react';

import { NextFrame } from '@/components/NextFrame/NextFrame';

import { ExtraPillarsCard } from './ExtraPillarsCard';
import { LuckCard } from './LuckCard';
import { RelationsCard } from './RelationsCard';
import { StrengthCard } from './StrengthCard';
import type { ExplainedProps } from './useExplanation';

export const ChartCards = memo(function ChartCards(props: ExplainedProps): ReactElement {
  return (
    <NextFrame>
      <RelationsCard {...props} />
      <ExtraPillarsCard {...props} />
      <StrengthCard {...props} />
      <LuckCard chart={props.chart} />
    </NextFrame>
  );
});
