import { useState } from 'react';
import type { ViewProps } from 'react-native';

import { remembered } from '@/engine';
import { tokens } from '@/tokens';

import type { Row } from './layout';
import { atLeast, ITEM_HEIGHT, styles } from './PillarTable.styles';

/** What every cell of a row is given, whichever view it is. */
export type Frame = Pick<ViewProps, 'style' | 'onLayout'>;

const RULED: readonly Row[] = ['tenGod', 'hiddenStem', 'lifeStage', 'spirit'];
const GLYPH_HEIGHT = 60;
const LIST_PADDING = 11;

/**
 * Keeps rows level across columns: each starts at its usual height, and grows to its tallest cell.
 * Where `isAsDesigned`, every cell is known to fit, and none is measured.
 */
export function useRowFrames(mostHidden: number, isAsDesigned: boolean): (row: Row) => Frame {
  const [heights, setHeights] = useState<Partial<Record<Row, number>>>({
    head: 36,
    stem: GLYPH_HEIGHT,
    branch: GLYPH_HEIGHT,
    hiddenStem: mostHidden * ITEM_HEIGHT + LIST_PADDING,
  });

  return remembered((row: Row): Frame => {
    const least = heights[row] ?? tokens.size.touch;
    const style = [atLeast(least), RULED.includes(row) && styles.ruled];
    if (row === 'spirit' || isAsDesigned) return { style };

    return {
      style,
      onLayout({ nativeEvent: { layout } }) {
        if (layout.height <= least + 0.5) return;
        const height = Math.ceil(layout.height);
        setHeights((now) => (height > (now[row] ?? least) ? { ...now, [row]: height } : now));
      },
    };
  });
}
