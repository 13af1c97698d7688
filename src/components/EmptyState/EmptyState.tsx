import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from '../Icon/Icon';
import { View } from '../primitives';
import { Text } from '../Text/Text';
import { styles } from './EmptyState.styles';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.box}>
      <Icon name={icon} size={56} />
      <Text size="heading" bold center>
        {title}
      </Text>
      {body !== undefined && (
        <Text tone="secondary" center>
          {body}
        </Text>
      )}
      <View style={styles.action}>{children}</View>
    </View>
  );
}
