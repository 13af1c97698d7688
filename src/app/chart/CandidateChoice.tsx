import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Notice/Notice';
import { Segmented } from '@/components/Segmented/Segmented';
import { useTranslation } from '@/components/translation';
import type { Chart, ChartCandidate, TermSide } from '@/engine';
import { languageOf } from '@/i18n/instance';

import { candidatesOf } from './candidates';

interface CandidateChoiceProps {
  chart: Chart;
  shown: ChartCandidate;
  onShow: (candidate: ChartCandidate) => void;
  onSettle: (side: TermSide) => void;
}

/** Both charts of a birth that may lie on either side of a 節, the earlier first. */
export function CandidateChoice({
  chart,
  shown,
  onShow,
  onSettle,
}: CandidateChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  const candidates = candidatesOf(t, chart);
  if (!candidates) return null;

  const { likelier, other } = candidates;
  const inView = shown === other.chart ? other : likelier;
  const between = languageOf(t) === 'en' ? '\n' : ' ';
  const options = (other.side === 'before' ? [other, likelier] : [likelier, other]).map(
    ({ side, when, pillars }) => ({ value: side, label: `${when}\n${pillars.join(between)}` }),
  );

  return (
    <Card>
      <Segmented
        label={t('chart.candidate.label')}
        options={options}
        value={inView.side}
        onChange={(side) => onShow(side === other.side ? other.chart : likelier.chart)}
      />
      <Notice>{t('chart.candidate.used', { likelier: likelier.name })}</Notice>
      <Button
        kind="outline"
        label={t('chart.candidate.settle')}
        onPress={() => onSettle(inView.side)}
      />
    </Card>
  );
}
