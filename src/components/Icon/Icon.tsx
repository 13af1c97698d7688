import { memo, type ReactElement } from 'react';

import { tokens } from '@/tokens';

import { BareText } from '../primitives';
import { inked } from '../Text/Text.styles';
import GLYPHS from './glyphs.generated.json';
import { iconAt } from './Icon.styles';

/** The Ionicons that the app's font holds. `scripts/iconNames.ts` says how to add one. */
export type IconName = keyof typeof GLYPHS;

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
    <BareText
      role="img"
      aria-label={label}
      aria-hidden={!label}
      allowFontScaling={false}
      style={[iconAt(size), inked(color)]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </BareText>
  );
});
