import type { ReactElement } from 'react';

import { Text } from '@/components/Text/Text';
import { inked } from '@/components/Text/Text.styles';
import type { Element } from '@/engine';
import { tokens } from '@/tokens';

/** An element's character in its colour. Words beside it name it for a screen reader. */
export function ElementGlyph({ element, size }: { element: Element; size: number }): ReactElement {
  return (
    <Text
      aria-hidden
      serif
      center
      size={size}
      maxScale={1.2}
      style={inked(tokens.element[element])}
    >
      {element}
    </Text>
  );
}
