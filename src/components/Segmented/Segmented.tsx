import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tap } from '../Tap/Tap';
import { Text } from '../Text/Text';
import { styles } from './Segmented.styles';

export interface SegmentedProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Tap
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, option.value === value && styles.selected]}>
            <Text center bold={option.value === value}>
              {option.label}
            </Text>
          </View>
        </Tap>
      ))}
    </View>
  );
}
