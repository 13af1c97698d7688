import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text, type TextProps } from '../Text/Text';

export interface LiveTextProps extends TextProps {
  children: string;
}

/**
 * Text that a screen reader speaks as it appears or changes. Browsers go by `aria-live`, and
 * phones by the announcement, which does nothing on the web.
 */
export function LiveText(props: LiveTextProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.children);
  }, [props.children]);

  return <Text aria-live="polite" {...props} />;
}
