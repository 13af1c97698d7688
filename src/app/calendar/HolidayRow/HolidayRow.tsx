import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Holiday, isDayOff } from '@/engine';
import { holidayKindText, holidayNames, japaneseName } from '@/i18n/holidays';

import { Chip } from '@/components/Chip/Chip';
import { BAR_MAX_SCALE } from '@/components/ScreenBar/ScreenBar';
import { Tap } from '@/components/Tap/Tap';
import { Text } from '@/components/Text/Text';
import { useTextScale } from '@/components/Text/textScale';
import { styles } from './HolidayRow.styles';

export interface HolidayRowProps {
  holiday: Holiday;
  /** In a month's list: the date to show, and the way to its day. Without it, the kind is explained. */
  link?: { date: string; onPress: () => void };
}

const DATE_WIDTH = 44;

export function HolidayRow({ holiday, link }: HolidayRowProps): ReactElement {
  const { t } = useTranslation();
  const dateWidth = DATE_WIDTH * Math.min(useTextScale(), BAR_MAX_SCALE);
  const tone = isDayOff(holiday) ? 'error' : 'secondary';
  const original = japaneseName(t, holiday);
  const content = (
    <>
      {link && (
        <Text
          bold
          size="detail"
          tone={tone}
          maxScale={BAR_MAX_SCALE}
          style={{ minWidth: dateWidth }}
        >
          {link.date}
        </Text>
      )}
      <View style={styles.words}>
        <View style={styles.names}>
          <Text style={styles.name}>{holidayNames(t, holiday).full}</Text>
          {original !== undefined && (
            <Text size="detail" tone="secondary" accessibilityLanguage="ja" style={styles.name}>
              {original}
            </Text>
          )}
        </View>
        {!link && (
          <Text size="detail" tone={tone}>
            {holidayKindText(t, holiday)}
          </Text>
        )}
      </View>
      <Chip label={t(`holidays.region.${holiday.region}`)} maxScale={BAR_MAX_SCALE} />
    </>
  );

  return link ? (
    <Tap onPress={link.onPress} style={styles.row}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}
