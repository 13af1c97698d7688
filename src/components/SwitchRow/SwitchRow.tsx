import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { tokens } from '@/tokens';

import { View } from '../primitives';
import { Tap } from '../Tap/Tap';
import { Text } from '../Text/Text';
import { styles } from './SwitchRow.styles';

export interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRACK = { false: tokens.color.line, true: tokens.color.accent };
/** react-native-web colours the thumb of a switch that is on by a property of its own. */
const THUMB = { thumbColor: tokens.color.text, activeThumbColor: tokens.color.text };

/** The words are a second, larger target for the switch, which alone speaks to screen readers. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Tap
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text size="detail" tone="secondary">
            {detail}
          </Text>
        )}
      </Tap>
      <Switch
        // On phones, Switch does not translate `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={TRACK}
        style={styles.toggle}
        {...THUMB}
      />
    </View>
  );
}
