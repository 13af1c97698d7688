import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card/Card';
import { Chip } from '@/components/Chip/Chip';
import { inCycle } from '@/engine';
import { luckSummary } from '@/explain/chart';

import type { ExplainedProps } from '../explained';
import { FlowStrip } from './FlowStrip/FlowStrip';
import { styles } from './FlowStrip/FlowStrip.styles';
import { monthItems, spanItems, yearItems } from './stripItems';
import type { FlowPlace, Timeline } from './useTimeline';

interface FlowStripsProps extends ExplainedProps {
  timeline: Timeline;
  /** No place means today. */
  onPick: (place?: FlowPlace) => void;
}

export function FlowStrips({ chart, timeline, onPick, onExplain }: FlowStripsProps): ReactElement {
  const { t } = useTranslation();
  const [returns, setReturns] = useState(0);
  const { spans, months, present, chosen } = timeline;
  const span = inCycle(spans, chosen.span);
  const isPresent = (year: number): boolean => year === present?.year;

  function pickSpan(index: number): void {
    const { years } = inCycle(spans, index);
    onPick({ span: index, year: years.find(isPresent) ?? inCycle(years, 0) });
  }

  function returnToToday(): void {
    setReturns(returns + 1);
    onPick();
  }

  return (
    <Card flush style={styles.card}>
      <FlowStrip
        title={t('chart.luck.title')}
        summary={luckSummary(t, chart)}
        action={<Chip outlined label={t('chart.luck.today')} onPress={returnToToday} />}
        items={spanItems(t, spans)}
        present={present?.span}
        selected={chosen.span}
        scrollKey={`${returns} ${chart.luck.startDate}`}
        onSelect={pickSpan}
        onExplain={() => onExplain({ kind: 'heading', heading: 'luck' })}
      />
      <FlowStrip
        title={t('chart.luck.years')}
        items={yearItems(t, chart, span)}
        present={span.years.findIndex(isPresent)}
        selected={span.years.indexOf(chosen.year)}
        scrollKey={`${returns} ${span.years[0]}`}
        onSelect={(index) => onPick({ span: chosen.span, year: inCycle(span.years, index) })}
        onExplain={() => onExplain({ kind: 'heading', heading: 'annual' })}
      />
      <FlowStrip
        title={t('chart.luck.months', { year: chosen.year })}
        summary={chosen.month === undefined ? undefined : t('chart.luck.unpick')}
        items={monthItems(t, months)}
        present={isPresent(chosen.year) ? present?.month : undefined}
        selected={chosen.month}
        scrollKey={`${returns} ${chosen.year}`}
        onSelect={(month) =>
          onPick({ ...chosen, month: month === chosen.month ? undefined : month })
        }
        onExplain={() => onExplain({ kind: 'heading', heading: 'monthly' })}
      />
    </Card>
  );
}
