import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayAlmanac } from '@/engine';
import { activitiesText, avoidText } from '@/i18n/almanac';
import { languageOf } from '@/i18n/instance';

import { Notice } from '@/components/Notice/Notice';
import { BAR_MAX_SCALE } from '@/components/ScreenBar/ScreenBar';
import { Text } from '@/components/Text/Text';
import { useTextScale } from '@/components/Text/textScale';
import { styles } from './DayAdvice.styles';

export interface DayAdviceProps {
  almanac: DayAlmanac;
  /** Cuts each list to two lines. */
  brief?: boolean;
}

const SEAL_WIDTH = { character: 24, word: 48 };

/** A day's 宜 and 忌, and its caution. */
export function DayAdvice({ almanac, brief }: DayAdviceProps): ReactElement {
  const { t } = useTranslation();
  const scale = Math.min(useTextScale(), BAR_MAX_SCALE);
  const minWidth = SEAL_WIDTH[languageOf(t) === 'en' ? 'word' : 'character'] * scale;
  const lists = [
    ['suitable', activitiesText(t, almanac.suitable)],
    ['avoid', avoidText(t, almanac)],
  ] as const;
  const caution = brief && almanac.caution === '餘事勿取' ? null : almanac.caution;

  return (
    <>
      {lists.map(([list, words]) => (
        <View key={list} style={styles.row}>
          <View style={[styles.seal, styles[list], { minWidth }]}>
            <Text bold size="detail" tone="onAccent" maxScale={BAR_MAX_SCALE}>
              {t(`calendar.${list}`)}
            </Text>
          </View>
          <Text
            size={brief ? 'detail' : 'body'}
            numberOfLines={brief ? 2 : undefined}
            style={styles.words}
          >
            {words}
          </Text>
        </View>
      ))}
      <Notice>{caution && t(`almanac.caution.${caution}`)}</Notice>
    </>
  );
}
