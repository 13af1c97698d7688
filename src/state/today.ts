import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { IsoDate } from '@/engine';

/** The device's civil date, always Gregorian. */
export function today(): IsoDate {
  return lightFormat(Date.now(), 'yyyy-MM-dd');
}

/** `YYYY-MM-DDTHH:MM` on the device's clock. */
export function thisMinute(): string {
  return lightFormat(Date.now(), "yyyy-MM-dd'T'HH:mm");
}

function onNewDay(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkAndWait(): void {
    notify();
    clearTimeout(timer);
    timer = setTimeout(checkAndWait, startOfDay(addDays(Date.now(), 1)).getTime() - Date.now());
  }
  checkAndWait();
  const onReturn = AppState.addEventListener('change', checkAndWait);
  return () => {
    clearTimeout(timer);
    onReturn.remove();
  };
}

/** Today's date, refreshed at midnight and on return to the app. */
export function useToday(): IsoDate {
  return useSyncExternalStore(onNewDay, today);
}
