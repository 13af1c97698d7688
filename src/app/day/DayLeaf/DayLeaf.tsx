import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type CalendarDay, ganzhiText, keysOf } from '@/engine';
import { lunarDateText, pinyinOf } from '@/i18n/dates';

import { inks } from '@/components/PagedPaper/PagedPaper.styles';
import { BAR_MAX_SCALE } from '@/components/ScreenBar/ScreenBar';
import { Text } from '@/components/Text/Text';
import { styles } from './DayLeaf.styles';

export interface DayLeafProps extends CalendarDay {
  day: number;
  isRed: boolean;
}

const SIZES = { day: 64, pillar: 24 };

/** A day as the leaf of a tear-off calendar: its number, lunar date, term and ganzhi. */
export function DayLeaf({
  day,
  isRed,
  lunar,
  ganzhi,
  term,
  dayOfTerm,
}: DayLeafProps): ReactElement {
  const { t } = useTranslation();
  const termName = t(`cycle.solarTerm.${term.name}`);

  return (
    <View style={styles.leaf}>
      <Text
        bold
        center
        size={SIZES.day}
        maxScale={1}
        style={[styles.day, isRed ? inks.red : inks.black]}
      >
        {day}
      </Text>
      <Text bold center size="heading" style={inks.black}>
        {t('calendar.lunar', { date: lunarDateText(t, lunar) })}
      </Text>
      <Text
        center
        size="detail"
        bold={dayOfTerm === 1}
        style={dayOfTerm === 1 ? inks.green : inks.faint}
      >
        {dayOfTerm === 1
          ? t('calendar.termBegins', { term: termName, time: term.time })
          : t('calendar.dayOfTerm', { term: termName, day: dayOfTerm })}
      </Text>
      <View style={styles.pillars}>
        {keysOf(ganzhi).map((unit) => {
          const pinyin = pinyinOf(t, ganzhi[unit].stem, ganzhi[unit].branch);
          return (
            <View key={unit} accessible style={styles.pillar}>
              <Text serif size={SIZES.pillar} maxScale={BAR_MAX_SCALE} style={inks.black}>
                {ganzhiText(ganzhi[unit])}
              </Text>
              {pinyin !== undefined && (
                <Text center size="small" maxScale={BAR_MAX_SCALE} style={inks.black}>
                  {pinyin}
                </Text>
              )}
              <Text size="small" style={inks.faint}>
                {t(`calendar.pillar.${unit}`)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}
