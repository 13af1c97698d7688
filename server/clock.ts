import { SECONDS_A_DAY, UTC_PLUS_8 } from '@/engine';

/** The day number in UTC+8, which is the backend's day wherever it runs. */
export function backendDay(now: number): number {
  return Math.floor((now / 1000 + UTC_PLUS_8) / SECONDS_A_DAY);
}
