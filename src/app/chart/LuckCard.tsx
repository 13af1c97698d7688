import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowStrip } from './FlowStrip/FlowStrip';
import { FoldCard } from '@/components/FoldCard/FoldCard';
import { Notice } from '@/components/Notice/Notice';
import {
  animalOf,
  annualFlows,
  type ChartCandidate,
  flowYearOf,
  luckPeriodOn,
  monthlyFlows,
  monthlyFlowStart,
} from '@/engine';
import { luckKey, luckSummary } from '@/explain/chart';
import { shortDateText } from '@/i18n/dates';
import { useToday } from '@/state/today';

interface LuckProps {
  chart: ChartCandidate;
}

export function LuckCard({ chart }: LuckProps): ReactElement {
  const { t } = useTranslation();
  const { startDate, direction } = chart.luck;

  return (
    <FoldCard title={t('chart.luck.title')} summary={luckSummary(t, chart)}>
      <Flows key={startDate + direction} chart={chart} />
      <Notice>{luckKey(t, chart)}</Notice>
    </FoldCard>
  );
}

/** Opens on the present period and year. */
function Flows({ chart }: LuckProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const thisYear = flowYearOf(today);
  const current = luckPeriodOn(chart, today);
  const present = current ? chart.luckPeriods.indexOf(current) : -1;
  const [picked, setPicked] = useState<{ period: number; year?: number }>({
    period: Math.max(0, present),
  });

  const period = chart.luckPeriods[picked.period];
  const years = period ? annualFlows(chart, period) : [];
  const presentYear = years.findIndex(({ year }) => year === thisYear);
  const yearIndex = picked.year ?? Math.max(0, presentYear);
  const year = (period?.startYear ?? 0) + yearIndex;
  const months = monthlyFlows(chart, year).map((month) => ({
    ...month,
    date: monthlyFlowStart(year, month).date,
  }));

  return (
    <>
      <FlowStrip
        title={t('chart.luck.periods')}
        items={chart.luckPeriods}
        captions={({ startAge, startYear }) => [
          t('chart.luck.age', { age: startAge }),
          String(startYear),
        ]}
        present={present}
        selected={picked.period}
        onSelect={(index) => setPicked({ period: index })}
      />
      <FlowStrip
        key={`years ${picked.period}`}
        title={t('chart.luck.years')}
        items={years}
        captions={(flow) => [String(flow.year), t(`cycle.animal.${animalOf(flow.branch)}`)]}
        present={presentYear}
        selected={yearIndex}
        onSelect={(index) => setPicked({ ...picked, year: index })}
      />
      <FlowStrip
        key={`months ${year}`}
        title={t('chart.luck.months', { year })}
        items={months}
        captions={({ term, date }) => [shortDateText(t, date), t(`cycle.solarTerm.${term}`)]}
        present={year === thisYear ? months.filter(({ date }) => date <= today).length - 1 : -1}
      />
    </>
  );
}
