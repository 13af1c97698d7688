import type { ReactElement } from 'react';
import { View } from 'react-native';

import { inks } from '../PagedPaper/PagedPaper.styles';
import { Tap } from '../Tap/Tap';
import { Text } from '../Text/Text';
import { styles } from './DayCell.styles';

export interface DayCellContent {
  date: string;
  /** All that the cell says, in full, for screen readers. */
  label: string;
  day: number;
  /** The lunar day, or the term that begins. */
  caption: string;
  isTerm: boolean;
  festival?: { name: string; isDayOff: boolean };
  /** A letter for each region that is off work. */
  marks: readonly string[];
  workTag?: string;
  isRed: boolean;
  isInMonth: boolean;
  isToday: boolean;
}

export interface DayCellProps {
  content: DayCellContent;
  /** How far its text may be enlarged and still fit. */
  maxScale: number;
  onPress: (date: string) => void;
}

const DAY_SIZE = { inMonth: 18, outside: 14 };

export function DayCell({ content, maxScale, onPress }: DayCellProps): ReactElement {
  const { date, label, day, caption, isTerm, festival, marks, workTag } = content;
  const { isRed, isInMonth, isToday } = content;
  const small = { size: 'small', center: true, numberOfLines: 2, maxScale } as const;
  const workdayInk = isInMonth ? inks.black : inks.faint;

  return (
    <Tap aria-label={label} onPress={() => onPress(date)} style={styles.cell}>
      {isToday && <View style={styles.ring} />}
      <Text
        size={isInMonth ? DAY_SIZE.inMonth : DAY_SIZE.outside}
        bold={isInMonth}
        maxScale={maxScale}
        style={[isRed ? inks.red : workdayInk, isInMonth ? styles.day : styles.outside]}
      >
        {day}
      </Text>
      <Text {...small} style={[styles.words, isTerm ? inks.green : inks.faint]}>
        {caption}
      </Text>
      {workTag !== undefined && (
        <Text {...small} style={styles.workTag}>
          {workTag}
        </Text>
      )}
      {festival && (
        <Text {...small} style={[styles.words, festival.isDayOff ? inks.red : inks.black]}>
          {festival.name}
        </Text>
      )}
      {marks.map((mark, index) => (
        <Text
          key={mark}
          {...small}
          maxScale={1}
          style={[styles.mark, index > 0 ? styles.left : styles.right]}
        >
          {mark}
        </Text>
      ))}
    </Tap>
  );
}
