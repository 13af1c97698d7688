import { useState } from 'react';
import type { ViewProps } from 'react-native';

import { remembered } from '@/engine';
import { tokens } from '@/tokens';

import type { Row, TableLayout } from './layout';
import { atLeast, ITEM_HEIGHT, styles } from './PillarTable.styles';

/** What every cell of a row is given, whichever view it is. */
export type Frame = Pick<ViewProps, 'style' | 'onLayout'>;

type Heights = Partial<Record<Row, number>>;

const RULED: readonly Row[] = ['tenGod', 'hiddenStem', 'lifeStage', 'spirit'];
const LIST_PADDING = 11;
const WHOLE: Heights = { stem: 60, branch: 60 };
/** With room for three hidden stems, so that what stands below stays put as the columns change. */
const BRIEF: Heights = {
  head: 32,
  tenGod: ITEM_HEIGHT,
  hiddenStem: 3 * ITEM_HEIGHT + LIST_PADDING,
};

/**
 * Keeps rows level across columns: each starts at its usual height, and grows to its tallest cell.
 * Where every cell is known to fit, none is measured.
 */
export function useRowFrames(mostHidden: number, layout: TableLayout): (row: Row) => Frame {
  const [heights, setHeights] = useState<Heights>({});
  const usual = layout.isBrief
    ? BRIEF
    : { ...WHOLE, hiddenStem: mostHidden * ITEM_HEIGHT + LIST_PADDING };
  const isAsDesigned = layout.isCompact && layout.scale <= 1;

  return remembered((row: Row): Frame => {
    const least = Math.max(heights[row] ?? 0, usual[row] ?? tokens.size.touch);
    const style = [atLeast(least), !layout.isBrief && RULED.includes(row) && styles.ruled];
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
