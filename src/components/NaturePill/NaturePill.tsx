import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Nature } from '@/engine';
import { tokens } from '@/tokens';

import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useTextScale } from '../Text/textScale';
import { styles } from './NaturePill.styles';

/** Each nature has a shape as well as a colour. */
const MARKS = {
  auspicious: { icon: 'ellipse', tone: 'good' },
  neutral: { icon: 'ellipse-outline', tone: 'text' },
  inauspicious: { icon: 'triangle', tone: 'caution' },
} as const;

export interface NaturePillProps {
  nature: Nature;
  label: string;
  /** For a narrow column: little padding. */
  tight?: boolean;
  /** For a narrower one: the mark stands above the label. */
  stacked?: boolean;
}

export function NaturePill({ nature, label, tight, stacked }: NaturePillProps): ReactElement {
  const { icon, tone } = MARKS[nature];

  return (
    <View style={[styles.pill, tight && styles.tight, stacked && styles.stacked]}>
      <Icon name={icon} size={8 * useTextScale()} color={tokens.color[tone]} />
      <Text size="small" tone={tone} center style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
