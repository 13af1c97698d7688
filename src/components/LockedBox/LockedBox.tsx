import type { ReactElement } from 'react';

import { Icon } from '../Icon/Icon';
import { Tap } from '../Tap/Tap';
import { Text } from '../Text/Text';
import { styles } from './LockedBox.styles';

export interface LockedBoxProps {
  label: string;
  onPress: () => void;
}

/** Stands in for a text box that must be unlocked first. */
export function LockedBox({ label, onPress }: LockedBoxProps): ReactElement {
  return (
    <Tap onPress={onPress} style={styles.box}>
      <Icon name="lock-closed-outline" size={18} />
      <Text tone="secondary" style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}
