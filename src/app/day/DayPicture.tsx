import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card/Card';
import { inks, styles as paper } from '@/components/PagedPaper/PagedPaper.styles';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { dayAlmanac, type IsoDate } from '@/engine';
import { activitiesText, avoidText, clashText } from '@/i18n/almanac';
import { solarDateWithWeekday } from '@/i18n/dates';

import { styles as advice } from './DayAdvice/DayAdvice.styles';
import { DayLeaf } from './DayLeaf/DayLeaf';
import { styles as leaf } from './DayLeaf/DayLeaf.styles';

/** A day as it is shared: it names nobody. */
export function DayPicture({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const almanac = dayAlmanac(date);
  const lists = [
    ['suitable', activitiesText(t, almanac.suitable)],
    ['avoid', avoidText(t, almanac)],
  ] as const;

  return (
    <>
      <View style={[paper.paper, leaf.paper]}>
        <Text center style={inks.faint}>
          {solarDateWithWeekday(t, date)}
        </Text>
        <DayLeaf date={date} />
      </View>
      <Card>
        {lists.map(([list, words]) => (
          <Stack key={list} row>
            <Text bold tone="onAccent" style={[advice.seal, advice[list]]}>
              {t(`almanac.day.heading.${list}`)}
            </Text>
            <Text style={advice.beside}>{words}</Text>
          </Stack>
        ))}
        <Text size="detail" tone="secondary">
          {clashText(t, almanac)}
        </Text>
      </Card>
    </>
  );
}
