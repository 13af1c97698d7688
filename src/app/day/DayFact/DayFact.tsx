import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text/Text';
import { styles } from './DayFact.styles';

export interface DayFactProps {
  label: string;
  value: string;
}

/** A value under its label. Several in a wrapping row line up in thirds. */
export function DayFact({ label, value }: DayFactProps): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Text size="detail" tone="secondary">
        {label}
      </Text>
      <Text>{value}</Text>
    </View>
  );
}
