import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { ListRow } from '@/components/ListRow/ListRow';
import { Notice } from '@/components/Notice/Notice';
import { Text } from '@/components/Text/Text';
import {
  type Activity,
  almanacWordsFor,
  dayAlmanac,
  isEveryday,
  type IsoDate,
  MOST_SEARCH_DAYS,
  toLunar,
} from '@/engine';
import { activitiesText, clashText } from '@/i18n/almanac';
import { lunarMonthDayText, solarDateWithWeekday } from '@/i18n/dates';

import { useAppNavigation } from '../routes';

interface GoodDayListProps {
  activity: Activity;
  days: readonly IsoDate[];
  onSearchOn?: () => void;
}

export function GoodDayList({ activity, days, onSearchOn }: GoodDayListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (days.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('tools.goodDays.none')}
        body={t('tools.goodDays.noneAdvice')}
      >
        {onSearchOn && (
          <Button
            kind="outline"
            label={t('tools.goodDays.searchOn', { most: MOST_SEARCH_DAYS })}
            onPress={onSearchOn}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <Notice>
        {isEveryday(activity) &&
          t('tools.goodDays.listedAs', { words: activitiesText(t, almanacWordsFor(activity)) })}
      </Notice>
      <Card flush title={t('tools.goodDays.found', { count: days.length })}>
        {days.map((date) => (
          <ListRow
            key={date}
            title={solarDateWithWeekday(t, date)}
            detail={t('common.date.lunarIs', { date: lunarMonthDayText(t, toLunar(date)) })}
            onPress={() => navigation.navigate('DayDetail', { date })}
          >
            <Text size="detail" tone="caution">
              {clashText(t, dayAlmanac(date))}
            </Text>
          </ListRow>
        ))}
      </Card>
    </>
  );
}
