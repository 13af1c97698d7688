import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { styles } from './Offstage.styles';

export interface OffstageProps extends Pick<ViewProps, 'style' | 'children'> {
  away: boolean;
}

/** While `away`, its children stay laid out, unseen and taking no room, and so can show at once. */
export function Offstage({ away, style, children }: OffstageProps): ReactElement {
  return (
    <View aria-hidden={away} collapsable={false} style={[style, away && styles.away]}>
      {children}
    </View>
  );
}
