import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Segmented } from '@/components/Segmented/Segmented';
import type { Chart, ChartCandidate } from '@/engine';
import { ganzhiName } from '@/i18n/dates';
import { languageOf } from '@/i18n/instance';

interface CandidateChoiceProps {
  chart: Chart;
  shown: ChartCandidate;
  onShow: (candidate: ChartCandidate) => void;
}

/** Both charts of a birth that may lie on either side of a 節, the earlier first. */
export function CandidateChoice({
  chart,
  shown,
  onShow,
}: CandidateChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  const { alternative } = chart;
  const doubt = chart.notes.find((note) => note.kind === 'termUncertain');
  if (!alternative || !doubt || !('side' in doubt)) return null;

  const candidates =
    doubt.side === 'before'
      ? { before: chart, after: alternative }
      : { before: alternative, after: chart };
  const between = languageOf(t) === 'en' ? '\n' : ' ';
  const options = (['before', 'after'] as const).map((side) => {
    const [year, month] = candidates[side].pillars;
    const pillars = [year, month].map((pillar) => ganzhiName(t, pillar)).join(between);
    return {
      value: side,
      label: `${t(`chart.candidate.${side}`, { time: doubt.time })}\n${pillars}`,
    };
  });

  return (
    <Segmented
      label={t('chart.candidate.label')}
      options={options}
      value={shown === candidates.before ? 'before' : 'after'}
      onChange={(side) => onShow(candidates[side])}
    />
  );
}
