import { memo, type ReactElement, useMemo } from 'react';

import { Notice } from '@/components/Notice/Notice';
import { natalColumns, type PillarColumn } from '@/components/PillarTable/columns';
import { PillarTable } from '@/components/PillarTable/PillarTable';
import { useTranslation } from '@/components/translation';
import { luckKey } from '@/explain/chart';
import { ganzhiName } from '@/i18n/dates';
import { birthOf } from '@/types/profile';

import { cellTopic } from '../cellTopic';
import type { ChartViewProps } from '../explained';
import { FlowCard } from './FlowCard';
import { FlowStrips } from './FlowStrips';
import { TaiSuiRows } from './TaiSuiRows';
import { type FlowPick, useTimeline } from './useTimeline';

interface FlowsViewProps extends ChartViewProps {
  pick: FlowPick | undefined;
  onPick: (pick: FlowPick | undefined) => void;
}

/** 大運流年: a period, a year and a month beside the four pillars, and what they stir. */
export const FlowsView = memo(function FlowsView({
  profile,
  chart,
  pick,
  onPick,
  onExplain,
}: FlowsViewProps): ReactElement {
  const { t } = useTranslation();
  const birth = birthOf(profile);
  const timeline = useTimeline(chart, pick);
  const { flows, chosen } = timeline;
  const natal = useMemo(
    () => natalColumns(t, chart.pillars, (pillar, cell) => onExplain(cellTopic(pillar, cell))),
    [t, chart, onExplain],
  );
  const columns = [
    ...natal,
    ...flows.map((flow): PillarColumn => ({
      title: flow.label === 'annual' ? String(chosen.year) : t(`chart.flows.column.${flow.label}`),
      pillar: flow,
      tint: 'flow',
      onExplain: (cell) => onExplain(cellTopic(flow, cell)),
    })),
  ];

  return (
    <>
      <PillarTable brief columns={columns} />
      <FlowStrips chart={chart} timeline={timeline} onPick={onPick} onExplain={onExplain} />
      {[...flows].reverse().map((flow) => (
        <FlowCard
          key={flow.label}
          flow={flow}
          title={t(`chart.flows.card.${flow.label}`, {
            year: chosen.year,
            pillar: ganzhiName(t, flow),
          })}
          onExplain={onExplain}
        >
          {flow.label === 'annual' && (
            <TaiSuiRows birth={birth} branch={flow.branch} onExplain={onExplain} />
          )}
        </FlowCard>
      ))}
      <Notice>
        {[luckKey(t, chart, birth), t('chart.luck.gods'), t('chart.luck.strips')].join('\n')}
      </Notice>
    </>
  );
});
