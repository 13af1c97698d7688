import type { ReactElement } from 'react';

import { type Branch, elementOf, type Stem } from '@/engine';
import { tokens } from '@/tokens';

import { Text, type TextProps } from '../Text/Text';
import { inked } from '../Text/Text.styles';

export interface GlyphProps extends Omit<TextProps, 'children' | 'tone'> {
  character: Stem | Branch;
}

/** A stem or branch in its element's colour. */
export function Glyph({ character, style, ...text }: GlyphProps): ReactElement {
  return (
    <Text bold={!text.serif} style={[inked(tokens.element[elementOf(character)]), style]} {...text}>
      {character}
    </Text>
  );
}
