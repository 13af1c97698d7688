import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { weekdayName } from '@/i18n/dates';
import { tokens } from '@/tokens';

import { type CellRoom, DayCell, type DayCellContent } from '../DayCell/DayCell';
import { inks } from '@/components/PagedPaper/PagedPaper.styles';
import { usePageWidth } from '@/components/Screen/pageWidth';
import { Text } from '@/components/Text/Text';
import { useTextScale } from '@/components/Text/textScale';
import { SIDE_PADDING, styles } from './MonthGrid.styles';

export interface MonthGridProps {
  /** Whole weeks, from Sunday. A null leaves its place empty. */
  cells: readonly (DayCellContent | null)[];
  onPressDay: (date: string) => void;
}

/** In points, at the normal text size: the narrowest cell, and the longest word of a short name. */
const NARROWEST_CELL = 42;
const LONGEST_WORD = 45;
const SPACE_BETWEEN_NAMES = 4;

export function useCellRoom(): CellRoom {
  const width = (usePageWidth() - 2 * SIDE_PADDING) / 7;
  const mostScale = Math.floor((width / NARROWEST_CELL) * 20) / 20;
  const scale = Math.max(1, Math.min(useTextScale(), mostScale));
  const clear = width - SPACE_BETWEEN_NAMES;
  return {
    scale,
    wordsWidth: Math.round(Math.max(clear, LONGEST_WORD * scale)),
    characters: Math.floor(clear / (tokens.font.small * scale)),
  };
}

export const MonthGrid = memo(function MonthGrid({
  cells,
  onPressDay,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const room = useCellRoom();
  const weeks = Array.from({ length: cells.length / 7 }, (_, week) =>
    cells.slice(week * 7, week * 7 + 7),
  );

  // Keys are places, not dates, so that turning the month reuses every cell.
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.weekdays}>
        {Array.from({ length: 7 }, (_, weekday) => (
          <Text
            key={weekday}
            center
            size="small"
            maxScale={room.scale}
            style={[styles.place, weekday % 6 === 0 ? inks.red : inks.black]}
          >
            {weekdayName(t, weekday)}
          </Text>
        ))}
      </View>
      {weeks.map((days, week) => (
        <View key={week} style={styles.week}>
          {days.map((content, weekday) =>
            content ? (
              <DayCell key={weekday} content={content} room={room} onPress={onPressDay} />
            ) : (
              <View key={weekday} style={styles.place} />
            ),
          )}
        </View>
      ))}
    </View>
  );
});
