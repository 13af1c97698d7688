import { memo, type ReactElement } from 'react';

import { ExtraPillarsCard } from './ExtraPillarsCard';
import { LuckCard } from './LuckCard';
import { RelationsCard } from './RelationsCard';
import { StrengthCard } from './StrengthCard';
import type { ExplainedProps } from './explained';

export const ChartCards = memo(function ChartCards(props: ExplainedProps): ReactElement {
  return (
    <>
      <RelationsCard {...props} />
      <ExtraPillarsCard {...props} />
      <StrengthCard {...props} />
      <LuckCard chart={props.chart} />
    </>
  );
});
