import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { tokens } from '@/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({
  name,
  size = tokens.size.icon,
  color = tokens.color.secondary,
}: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
