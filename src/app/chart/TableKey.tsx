import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NaturePill } from '@/components/NaturePill/NaturePill';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { NATURES } from '@/engine';

import { styles } from './Chart.styles';

export function TableKey(): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack wrap gap="tight" style={styles.key}>
      <Text size="small" tone="secondary">
        {t('chart.tapHint')}
      </Text>
      <Stack wrap gap="tight" style={styles.shrink}>
        {NATURES.map((nature) => (
          <NaturePill key={nature} nature={nature} label={t(`terms.nature.${nature}`)} />
        ))}
      </Stack>
    </Stack>
  );
}
