import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip/Chip';
import { useExplanation } from '@/components/ExplanationSheet/useExplanation';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { useTranslation } from '@/components/translation';
import type { ChartCandidate } from '@/engine';
import type { Explanation } from '@/explain/explanation';
import { explainGround, groundName } from '@/explain/readings';
import type { Ground } from '@/types/ground';

import { styles } from './Reading.styles';

interface GroundChipsProps {
  label?: string;
  chart: ChartCandidate;
  grounds: readonly Ground[];
}

/** Things in a chart, each opening its explanation. One that is not in this chart is left out. */
export function GroundChips({ label, chart, grounds }: GroundChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { open, sheet } = useExplanation((explanation: Explanation) => explanation);
  const named = new Map(grounds.map((ground) => [groundName(t, chart, ground), ground]));
  named.delete(undefined);
  if (named.size === 0) return null;

  function explain(ground: Ground): void {
    const explanation = explainGround(t, chart, ground);
    if (explanation) open(explanation);
  }

  return (
    <Stack wrap gap="none" style={styles.chips}>
      {label !== undefined && (
        <Text size="detail" tone="secondary">
          {label}
        </Text>
      )}
      {[...named].map(([name = '', ground]) => (
        <Chip key={name} label={name} onPress={() => explain(ground)} />
      ))}
      {sheet}
    </Stack>
  );
}
