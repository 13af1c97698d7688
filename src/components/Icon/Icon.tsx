import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { tokens } from '@/tokens';

/** To load at launch. Otherwise the first icons are blank until it arrives. */
export const ICON_FONT = Ionicons.font;

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  /** Without it the icon is decoration, and whatever holds it carries the label. */
  label?: string;
}

export const Icon = memo(function Icon({
  name,
  size = tokens.size.icon,
  color = tokens.color.secondary,
  label,
}: IconProps): ReactElement {
  return (
    <Ionicons
      name={name}
      size={size}
      color={color}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
});
