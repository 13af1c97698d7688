import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button/Button';
import { Sheet } from '@/components/Sheet/Sheet';
import { Text } from '@/components/Text/Text';
import { useTranslation } from '@/components/translation';
import type { Chart, ChartCandidate, TermSide } from '@/engine';

import { candidatesOf } from './candidates';

/** Runs an action that uses the likelier chart, once the user knows that it does. */
export type LikelierFirst = (action: () => void) => void;

/** Asks only while the less likely chart is the one in view. */
export function useLikelierFirst(
  chart: Chart,
  shown: ChartCandidate,
  onSettle: (side: TermSide) => void,
): { run: LikelierFirst; question: ReactNode } {
  const { t } = useTranslation();
  const [waiting, setWaiting] = useState<{ action: () => void }>();
  const candidates = shown === chart.alternative ? candidatesOf(t, chart) : undefined;

  function answer(action?: () => void): void {
    setWaiting(undefined);
    action?.();
  }

  return {
    run: (action) => (candidates ? setWaiting({ action }) : action()),
    question: waiting && candidates && (
      <Sheet title={t('chart.candidate.question')} onClose={() => answer()}>
        <Text>{t('chart.candidate.inView', { other: candidates.other.name })}</Text>
        <Text>{t('chart.candidate.used', { likelier: candidates.likelier.name })}</Text>
        <Button
          label={t('chart.candidate.settleInView')}
          onPress={() => answer(() => onSettle(candidates.other.side))}
        />
        <Button
          kind="plain"
          label={t('chart.candidate.goOn')}
          onPress={() => answer(waiting.action)}
        />
      </Sheet>
    ),
  };
}
