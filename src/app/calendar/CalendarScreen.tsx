import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Screen } from '@/components/Screen/Screen';
import { dateParts, inCycle } from '@/engine';
import { monthTitle, yearSubtitle } from '@/i18n/calendar';
import { useToday } from '@/state/today';

import { useAdBanner } from '../useAdBanner';
import { CalendarActions } from './CalendarActions';
import { MonthJump } from './MonthJump';
import { MonthPaper } from './MonthPaper';
import { lunarDaysOf, type Month, nearestSupported } from './months';
import { UnderMonth } from './UnderMonth';

/** A month in which the lunar year turns is named for the year that has more of its days. */
const MID_MONTH = 14;

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const adBanner = useAdBanner();
  const today = useToday();
  // Until a month is chosen the calendar follows today, also over midnight.
  const [chosen, setChosen] = useState<Month>();
  const [isJumping, setIsJumping] = useState(false);
  const page = useRef<ScrollView>(null);

  const shown = chosen ?? dateParts(nearestSupported(today));
  const show = useCallback((month?: Month): void => {
    setChosen(month);
    page.current?.scrollTo({ y: 0, animated: false });
  }, []);

  return (
    <Screen
      title={monthTitle(t, shown.year, shown.month)}
      subtitle={yearSubtitle(t, shown.year, inCycle(lunarDaysOf(shown), MID_MONTH).lunarYear)}
      onTitlePress={() => setIsJumping(true)}
      actions={<CalendarActions onToday={show} />}
      scrollRef={page}
      footer={adBanner}
    >
      <MonthPaper shown={shown} today={today} onShow={setChosen} />
      <UnderMonth shown={shown} today={today} />
      {isJumping && <MonthJump shown={shown} onShow={show} onClose={() => setIsJumping(false)} />}
    </Screen>
  );
}
