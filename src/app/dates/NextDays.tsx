import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { EventRow } from '@/components/EventRow/EventRow';
import { Notice } from '@/components/Notice/Notice';
import { useTranslation } from '@/components/translation';
import { daysLater, type IsoDate, type KeptDate, occurrencesOf } from '@/engine';
import { solarDateWithWeekday } from '@/i18n/dates';
import { firstMemorialText, movesText, yearsText } from '@/i18n/ownDates';
import { YEAR_AHEAD_DAYS } from '@/rules/ownDates';
import { reminderTime } from '@/rules/reminders';
import { thisMinute } from '@/state/today';
import type { Reminder } from '@/types/ownDate';

interface NextDaysProps {
  kept: KeptDate;
  reminder: Reminder | null;
  today: IsoDate;
}

const SHOWN = 3;

/** What the form's date comes to, so that it can be checked before it is saved. */
export function NextDays({ kept, reminder, today }: NextDaysProps): ReactElement {
  const { t } = useTranslation();
  const coming = occurrencesOf([kept], today, daysLater(today, SHOWN * YEAR_AHEAD_DAYS));
  const [next] = coming;
  const isTooLate = next && reminder && reminderTime(next.date, reminder) <= thisMinute();

  return (
    <>
      <Notice>{isTooLate && t('reminders.tooLate')}</Notice>
      <Notice>{firstMemorialText(t, kept)}</Notice>
      {next && kept.repeat !== 'once' && (
        <Card flush title={t('ownDates.nextDays')}>
          {coming.slice(0, SHOWN).map((each) => (
            <EventRow
              key={each.date}
              title={solarDateWithWeekday(t, each.date)}
              detail={yearsText(t, each)}
              note={movesText(t, each)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
