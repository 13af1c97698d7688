import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { type ChartCandidate, PILLAR_NAMES } from '@/engine';
import type { Topic } from '@/explain/chart';
import { languageOf } from '@/i18n/instance';

import { usePageWidth } from '../Screen/pageWidth';
import { AppScale, useTextScale } from '../Text/textScale';
import { tableLayout } from './layout';
import { PillarGrid } from './PillarGrid';

export interface PillarTableProps {
  pillars: ChartCandidate['pillars'];
  onExplain: (topic: Topic) => void;
}

export const PillarTable = memo(function PillarTable({
  pillars,
  onExplain,
}: PillarTableProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const layout = tableLayout(usePageWidth(), useTextScale(), languageOf(t) === 'en');
  const columns = PILLAR_NAMES.map((name, index) => ({ name, pillar: pillars[index] ?? null }));
  const starts = [0, 1, 2, 3].filter((index) => index % layout.across === 0);
  // Rows only ever grow to fit, so other words or another width start a new grid.
  const contents = JSON.stringify([layout, languageOf(t), pillars]);

  return (
    <AppScale value={layout.scale / fontScale}>
      {starts.map((start) => (
        <PillarGrid
          key={start + contents}
          columns={columns.slice(start, start + layout.across)}
          layout={layout}
          onExplain={onExplain}
        />
      ))}
    </AppScale>
  );
});
