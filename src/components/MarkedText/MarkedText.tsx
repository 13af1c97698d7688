import type { ReactElement } from 'react';

import type { Branch, Stem } from '@/engine';

import { Glyph } from '../Glyph/Glyph';
import { Text } from '../Text/Text';

export interface MarkedTextProps {
  /** A stem or branch in square brackets is drawn in its element's colour. */
  children: string;
}

export function MarkedText({ children }: MarkedTextProps): ReactElement {
  return (
    <Text>
      {children
        .split(/\[(.)\]/)
        .map((part, index) =>
          index % 2 === 0 ? part : <Glyph key={index} character={part as Stem | Branch} />,
        )}
    </Text>
  );
}
