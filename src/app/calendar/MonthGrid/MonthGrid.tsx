import { memo, type ReactElement } from 'react';

import { inks } from '@/components/PagedPaper/PagedPaper.styles';
import { View } from '@/components/primitives';
import { usePageWidth } from '@/components/Screen/pageWidth';
import { Text } from '@/components/Text/Text';
import { useTextScale } from '@/components/Text/textScale';
import { useTranslation } from '@/components/translation';
import { LARGE_TEXT_SCALE } from '@/config';
import type { IsoDate } from '@/engine';
import { weekdayName } from '@/i18n/dates';

import { cellContent } from '../cellContent';
import { cellRoom } from '../DayCell/cellRoom';
import { DayCell } from '../DayCell/DayCell';
import type { MonthSheet } from '../useMonth';
import { SIDE_PADDING, styles } from './MonthGrid.styles';

export interface MonthGridProps extends Omit<MonthSheet, 'notices'> {
  today: IsoDate;
  onPressDay: (date: IsoDate) => void;
}

const Weekdays = memo(function Weekdays({ first }: { first: number }): ReactElement {
  const { t } = useTranslation();
  const weekdays = Array.from({ length: 7 }, (_, place) => (first + place) % 7);

  return (
    <View aria-hidden style={styles.weekdays}>
      {weekdays.map((weekday) => (
        <Text
          key={weekday}
          center
          size="small"
          maxScale={LARGE_TEXT_SCALE}
          style={[styles.place, weekday % 6 === 0 ? inks.red : inks.black]}
        >
          {weekdayName(t, weekday)}
        </Text>
      ))}
    </View>
  );
});

export const MonthGrid = memo(function MonthGrid({
  days,
  firstWeekday,
  today,
  onPressDay,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const room = cellRoom((usePageWidth() - 2 * SIDE_PADDING) / 7)(useTextScale());
  const cells = days.map((day) => day && cellContent(t, day, today));
  const weeks = Array.from({ length: cells.length / 7 }, (_, week) =>
    cells.slice(week * 7, week * 7 + 7),
  );

  // Keys are places, not dates, so that turning the month reuses every cell.
  return (
    <View style={styles.grid}>
      <Weekdays first={firstWeekday} />
      {weeks.map((contents, week) => (
        <View key={week} style={styles.week}>
          {contents.map((content, weekday) =>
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
