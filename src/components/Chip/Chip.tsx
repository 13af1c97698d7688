import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tap } from '../Tap/Tap';
import { Text, type TextProps } from '../Text/Text';
import { styles } from './Chip.styles';

export interface ChipProps extends Pick<TextProps, 'tone' | 'maxScale'> {
  label: string;
  /** Without it, the chip is a small label. */
  onPress?: () => void;
  /** Given, the chip is one of a set of choices. */
  selected?: boolean;
}

export function Chip({ label, onPress, selected, ...text }: ChipProps): ReactElement {
  const pill = (
    <View style={[styles.pill, onPress && styles.roomy, selected && styles.selected]}>
      <Text size={onPress ? 'detail' : 'small'} bold={selected} {...text}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;

  return (
    <Tap
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </Tap>
  );
}
