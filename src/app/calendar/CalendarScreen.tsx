import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Chip } from '@/components/Chip/Chip';
import { IconButton } from '@/components/IconButton/IconButton';
import { Screen } from '@/components/Screen/Screen';
import { BAR_MAX_SCALE } from '@/components/ScreenBar/ScreenBar';
import { dateParts, inCycle } from '@/engine';
import { monthTitle, yearSubtitle } from '@/i18n/calendar';
import { useToday } from '@/state/today';

import { useAppNavigation } from '../routes';
import { useAdBanner } from '../useAdBanner';
import { MonthJump } from './MonthJump';
import { MonthPaper } from './MonthPaper';
import { lunarDaysOf, type Month, nearestSupported } from './months';
import { UnderMonth } from './UnderMonth';

/** A month in which the lunar year turns is named for the year that has more of its days. */
const MID_MONTH = 14;

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const adBanner = useAdBanner();
  const navigation = useAppNavigation();
  const today = useToday();
  // Until a month is chosen the calendar follows today, also over midnight.
  const [chosen, setChosen] = useState<Month>();
  const [isJumping, setIsJumping] = useState(false);
  const page = useRef<ScrollView>(null);

  const shown = chosen ?? dateParts(nearestSupported(today));
  const show = (month: Month | undefined): void => {
    setChosen(month);
    page.current?.scrollTo({ y: 0, animated: false });
  };

  return (
    <Screen
      title={monthTitle(t, shown.year, shown.month)}
      subtitle={yearSubtitle(t, shown.year, inCycle(lunarDaysOf(shown), MID_MONTH).lunarYear)}
      onTitlePress={() => setIsJumping(true)}
      actions={
        <>
          <Chip
            outlined
            maxScale={BAR_MAX_SCALE}
            label={t('calendar.today')}
            onPress={() => show(undefined)}
          />
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      scrollRef={page}
      footer={adBanner}
    >
      <MonthPaper shown={shown} today={today} onShow={setChosen} />
      <UnderMonth shown={shown} today={today} />
      {isJumping && <MonthJump shown={shown} onShow={show} onClose={() => setIsJumping(false)} />}
    </Screen>
  );
}
