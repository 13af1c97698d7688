import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DoubleHourLuck } from '@/engine';
import { doubleHourName } from '@/i18n/dates';

import { Text } from '../Text/Text';
import { styles } from './HourTable.styles';

export interface HourTableProps {
  hours: readonly DoubleHourLuck[];
}

export function HourTable({ hours }: HourTableProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="list">
      {hours.map(({ branch, from, to, spirit, lucky }) => (
        <View key={branch} role="listitem" accessible style={styles.row}>
          <View style={styles.when}>
            <Text>{doubleHourName(t, branch)}</Text>
            <Text size="detail" tone="secondary" style={styles.clock}>{`${from}–${to}`}</Text>
          </View>
          <View style={styles.luck}>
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
