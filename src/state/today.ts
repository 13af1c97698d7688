import { lightFormat } from 'date-fns/lightFormat';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { IsoDate } from '@/engine';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

/** The device's civil date, always Gregorian. */
export function today(): IsoDate {
  return lightFormat(Date.now(), 'yyyy-MM-dd');
}

/** `YYYY-MM-DDTHH:MM` on the device's clock. */
export function thisMinute(): string {
  return lightFormat(Date.now(), "yyyy-MM-dd'T'HH:mm");
}

function onNewHour(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkAndWait(): void {
    notify();
    clearTimeout(timer);
    const onTheClock = Date.now() - new Date().getTimezoneOffset() * MINUTE;
    timer = setTimeout(checkAndWait, HOUR - (onTheClock % HOUR));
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
  return useSyncExternalStore(onNewHour, today);
}

/** The hour on the device's clock, from 0 to 23. */
export function useHour(): number {
  return useSyncExternalStore(onNewHour, () => new Date().getHours());
}
