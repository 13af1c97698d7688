import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { tokens } from '@/tokens';

import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useTextScale } from '../Text/textScale';
import { styles } from './Notice.styles';

export interface NoticeProps {
  /** An error is announced as it appears. */
  kind?: 'info' | 'error';
  /** Nothing is drawn without it. */
  children: ReactNode;
}

export function Notice({ kind = 'info', children }: NoticeProps): ReactElement | null {
  const scale = useTextScale();
  if (!children) return null;
  const tone = kind === 'error' ? 'error' : 'secondary';

  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      aria-live={kind === 'error' ? 'assertive' : undefined}
      style={styles.notice}
    >
      <Icon
        name={kind === 'error' ? 'alert-circle-outline' : 'information-circle-outline'}
        size={17 * scale}
        color={tokens.color[tone]}
      />
      <Text size="detail" tone={tone} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}
