import { useEffect } from 'react';

import { useTranslation } from '@/components/translation';
import { reminders } from '@/services/reminders';
import { useReminderUpkeep } from '@/state/reminders';

import { useAppNavigation } from '../routes';

/** Keeps the schedule filled, and opens the day of a reminder that is tapped. */
export function useReminders(): void {
  const navigation = useAppNavigation();
  useReminderUpkeep(useTranslation().t);
  useEffect(
    () => reminders.onOpened((date) => navigation.navigate('DayDetail', { date })),
    [navigation],
  );
}
