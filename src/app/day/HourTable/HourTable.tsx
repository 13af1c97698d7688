import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DoubleHourLuck } from '@/engine';
import { doubleHourName } from '@/i18n/dates';
import { languageOf } from '@/i18n/instance';

import { Text } from '@/components/Text/Text';
import { useTextScale } from '@/components/Text/textScale';
import { styles } from './HourTable.styles';

export interface HourTableProps {
  hours: readonly DoubleHourLuck[];
}

export function HourTable({ hours }: HourTableProps): ReactElement {
  const { t } = useTranslation();
  // Four things fit on a line only in Chinese, at the normal size.
  const isStacked = useTextScale() > 1 || languageOf(t) === 'en';

  return (
    <View role="list">
      {hours.map(({ branch, from, to, spirit, lucky }) => (
        <View key={branch} role="listitem" accessible style={styles.row}>
          <View style={isStacked ? undefined : styles.inLine}>
            <Text>{doubleHourName(t, branch)}</Text>
            <Text size="detail" tone="secondary" style={styles.clock}>{`${from}–${to}`}</Text>
          </View>
          <View style={[styles.luck, isStacked ? styles.stackedLuck : styles.inLine]}>
            <Text size="detail" tone="secondary" style={styles.spirit}>
              {t(`almanac.hourSpirit.${spirit}`)}
            </Text>
            <Text bold tone={lucky ? 'good' : 'caution'}>
              {t(lucky ? 'calendar.lucky' : 'calendar.unlucky')}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
