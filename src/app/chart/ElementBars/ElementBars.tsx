import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ELEMENT_KEYS, ELEMENTS, type ElementStrength } from '@/engine';
import { tokens } from '@/tokens';

import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { styles } from './ElementBars.styles';

export interface ElementBarsProps {
  /** Each element's share, in per cent. */
  shares: ElementStrength;
}

export function ElementBars({ shares }: ElementBarsProps): ReactElement {
  const { t } = useTranslation();
  const largest = Math.max(...Object.values(shares));
  const rows = ELEMENTS.map((element) => {
    const share = shares[ELEMENT_KEYS[element]];
    return {
      name: t(`cycle.element.${element}`),
      color: tokens.element[element],
      share,
      percent: `${share.toFixed(1)}%`,
    };
  });
  const spoken = rows.map(({ name, percent }) => `${name} ${percent}`).join(t('common.separator'));

  return (
    <Stack row accessible role="img" aria-label={spoken} style={styles.chart}>
      <Stack gap="tight">
        {rows.map(({ name, color }) => (
          <Text key={name} style={{ color }}>
            {name}
          </Text>
        ))}
      </Stack>
      <Stack gap="tight" fill>
        {rows.map(({ name, color, share }) => (
          <View key={name} style={styles.lane}>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { backgroundColor: color, width: `${(100 * share) / largest}%` },
                ]}
              />
            </View>
          </View>
        ))}
      </Stack>
      <Stack gap="tight" style={styles.figures}>
        {rows.map(({ name, percent }) => (
          <Text key={name} tone="secondary">
            {percent}
          </Text>
        ))}
      </Stack>
    </Stack>
  );
}
