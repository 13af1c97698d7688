import type { ReactElement } from 'react';

import { NaturePill } from '@/components/NaturePill/NaturePill';
import { Stack } from '@/components/Stack/Stack';
import { Tap } from '@/components/Tap/Tap';
import { Text } from '@/components/Text/Text';
import { useTranslation } from '@/components/translation';
import { NATURES } from '@/engine';

import { styles } from '../Chart.styles';
import type { ExplainedProps } from '../explained';

export function TableKey({ onExplain }: Pick<ExplainedProps, 'onExplain'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack wrap gap="none" style={styles.key}>
      <Stack wrap gap="none" style={styles.pills}>
        {NATURES.map((nature) => {
          const title = t(`terms.nature.${nature}`);
          return (
            <Tap
              key={nature}
              onPress={() => onExplain({ title, meaning: t(`chart.natures.${nature}`) })}
              style={styles.target}
            >
              <NaturePill nature={nature} label={title} />
            </Tap>
          );
        })}
      </Stack>
      <Text size="small" tone="secondary">
        {t('chart.tapHint')}
      </Text>
    </Stack>
  );
}
