import { toLunar } from '@/engine';
import { lunarMonthDayText, shortDateText, solarDateWithWeekday } from '@/i18n/dates';
import { worshipNames } from '@/i18n/holidays';
import type { Translate } from '@/i18n/instance';
import { daysAheadText, detailsText, occurrenceLines, occurrenceTitle } from '@/i18n/ownDates';
import type { PlannedReminder } from '@/rules/reminders';

export function reminderWords(
  t: Translate,
  { of, daysBefore }: PlannedReminder,
): { title: string; body: string } {
  const when = detailsText(
    daysAheadText(t, daysBefore),
    solarDateWithWeekday(t, of.date, shortDateText),
  );
  if ('kept' in of) {
    const lines = of.kept.repeat === 'once' ? [] : occurrenceLines(t, of);
    return { title: occurrenceTitle(t, of), body: [when, ...lines].join('\n') };
  }
  const title = detailsText(
    of.isMoonDay && t('calendar.lunar', { date: lunarMonthDayText(t, toLunar(of.date)) }),
    of.term !== null && t(`cycle.solarTerm.${of.term}`),
    ...of.worship.map((day) => worshipNames(t, day).full),
  );
  return { title, body: when };
}
