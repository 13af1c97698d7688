import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card/Card';
import { DayAdvice } from '../day/DayAdvice/DayAdvice';
import { Icon } from '@/components/Icon/Icon';
import { Stack } from '@/components/Stack/Stack';
import { Tap } from '@/components/Tap/Tap';
import { Text } from '@/components/Text/Text';
import { dayAlmanac, type IsoDate, toLunar } from '@/engine';
import { lunarMonthDayText, shortDateText } from '@/i18n/dates';

import { useAppNavigation } from '../routes';

export const TodayCard = memo(function TodayCard({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Tap onPress={() => navigation.navigate('DayDetail', { date })}>
      <Card>
        <Stack row>
          <Stack wrap fill gap="tight">
            <Text bold>{t('calendar.todayIs', { date: shortDateText(t, date) })}</Text>
            <Text size="detail" tone="secondary">
              {t('calendar.lunar', { date: lunarMonthDayText(t, toLunar(date)) })}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={18} />
        </Stack>
        <DayAdvice brief almanac={dayAlmanac(date)} />
      </Card>
    </Tap>
  );
});
