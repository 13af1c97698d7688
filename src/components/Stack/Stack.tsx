import type { ReactElement } from 'react';

import { View, type ViewProps } from '../primitives';
import { gaps, styles } from './Stack.styles';

export interface StackProps extends ViewProps {
  /** Side by side and centred, not one under another. */
  row?: boolean;
  /** Side by side, flowing on to further lines. */
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  gap?: keyof typeof gaps | 'none';
}

export function Stack({
  row,
  wrap,
  fill,
  gap = 'gutter',
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <View
      style={[
        gap !== 'none' && gaps[gap],
        (row || wrap) && styles.row,
        wrap && styles.wrap,
        fill && styles.fill,
        style,
      ]}
      {...rest}
    />
  );
}
