import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { tokens } from '@/tokens';

import { DayCell, type DayCellContent } from '../DayCell/DayCell';
import { inks } from '../PagedPaper/PagedPaper.styles';
import { Text } from '../Text/Text';
import { useTextScale } from '../Text/textScale';
import { SIDE_PADDING, styles } from './MonthGrid.styles';

export interface MonthGridProps {
  /** From Sunday. */
  weekdays: readonly string[];
  /** Whole weeks. A null leaves its place empty. */
  cells: readonly (DayCellContent | null)[];
  onPressDay: (date: string) => void;
}

/** The width that a cell's short names need at the normal text size. */
const NARROWEST_CELL = 42;

/** How far a cell's text may be enlarged on this screen, and how many Chinese characters then fit. */
export function useCellRoom(): { maxScale: number; characters: number } {
  const column = Math.min(useWindowDimensions().width, tokens.size.column);
  const width = (column - 2 * (tokens.space.gutter + SIDE_PADDING)) / 7;
  const maxScale = Math.max(1, width / NARROWEST_CELL);
  const fontSize = tokens.font.small * Math.min(useTextScale(), maxScale);
  return { maxScale, characters: Math.floor(width / fontSize) };
}

export function MonthGrid({ weekdays, cells, onPressDay }: MonthGridProps): ReactElement {
  const { maxScale } = useCellRoom();
  const weeks = Array.from({ length: cells.length / 7 }, (_, week) =>
    cells.slice(week * 7, week * 7 + 7),
  );

  // Keys are places, not dates, so that turning the month reuses every cell.
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.weekdays}>
        {weekdays.map((name, weekday) => (
          <Text
            key={name}
            center
            size="small"
            maxScale={maxScale}
            style={[styles.place, weekday % 6 === 0 ? inks.red : inks.black]}
          >
            {name}
          </Text>
        ))}
      </View>
      {weeks.map((days, week) => (
        <View key={week} style={styles.week}>
          {days.map((content, weekday) =>
            content ? (
              <DayCell key={weekday} content={content} maxScale={maxScale} onPress={onPressDay} />
            ) : (
              <View key={weekday} style={styles.place} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
