import type { Ref } from 'react';
import type * as Native from 'react-native';

type Shared =
  | 'children'
  | 'style'
  | 'role'
  | 'accessible'
  | `aria-${'label' | 'hidden' | 'live' | 'checked' | 'expanded' | 'busy'}`;

/** Only what both the phones and the web twin honour, so that the compiler refuses the rest. */
export interface ViewProps extends Pick<Native.ViewProps, Shared | 'onLayout' | 'collapsable'> {
  ref?: Ref<Native.View>;
}

export type BareTextProps = Pick<
  Native.TextProps,
  | Shared
  | 'numberOfLines'
  | 'selectable'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
  | 'accessibilityLanguage'
>;

export interface TapProps extends Pick<Native.ViewProps, Shared | 'tabIndex'> {
  onPress?: () => void;
  disabled?: boolean;
}
