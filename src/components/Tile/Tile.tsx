import type { ReactElement, ReactNode } from 'react';

import { Tap, type TapProps } from '../Tap/Tap';
import { useTextScale } from '../Text/textScale';
import { styles } from './Tile.styles';

export interface TileProps extends Omit<TapProps, 'children' | 'style'> {
  children: ReactNode;
}

const LEAST_WIDTH = 84;

/** A small box to press. In a wrapping row, tiles share the width. */
export function Tile(props: TileProps): ReactElement {
  return <Tap style={[styles.tile, { flexBasis: LEAST_WIDTH * useTextScale() }]} {...props} />;
}
