import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { inks } from '@/components/PagedPaper/PagedPaper.styles';
import { Tap } from '@/components/Tap/Tap';
import { styles, typeAt, wordsAt } from './DayCell.styles';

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

export interface CellRoom {
  /** As much of the app's and the system's text size as a cell has room for. */
  scale: number;
  /** On a narrow phone a long word may lean into the next cell's margin, rather than break. */
  wordsWidth: number;
  /** How many Chinese characters fit on a line. */
  characters: number;
}

export interface DayCellProps {
  content: DayCellContent;
  room: CellRoom;
  onPress: (date: string) => void;
}

const FIXED = { allowFontScaling: false, numberOfLines: 2 } as const;

/** It draws with ready-made styles, not the app's Text, since a page's turn redraws 42 of it. */
export function DayCell({ content, room, onPress }: DayCellProps): ReactElement {
  const { date, label, day, caption, isTerm, festival, marks, workTag } = content;
  const { isRed, isInMonth, isToday } = content;
  const type = typeAt(room.scale);
  const { words } = wordsAt(room.wordsWidth);
  const workdayInk = isInMonth ? inks.black : inks.faint;

  return (
    <Tap aria-label={label} onPress={() => onPress(date)} style={styles.cell}>
      {isToday && <View style={styles.ring} />}
      <Text
        allowFontScaling={false}
        style={[isInMonth ? type.day : type.outsideDay, isRed ? inks.red : workdayInk]}
      >
        {day}
      </Text>
      <Text {...FIXED} style={[type.small, words, isTerm ? inks.green : inks.faint]}>
        {caption}
      </Text>
      {workTag !== undefined && (
        <Text {...FIXED} style={[type.small, styles.workTag]}>
          {workTag}
        </Text>
      )}
      {festival && (
        <Text {...FIXED} style={[type.small, words, festival.isDayOff ? inks.red : inks.black]}>
          {festival.name}
        </Text>
      )}
      {marks.map((mark, index) => (
        <Text
          key={mark}
          allowFontScaling={false}
          style={[styles.mark, index > 0 && styles.secondMark]}
        >
          {mark}
        </Text>
      ))}
    </Tap>
  );
}
