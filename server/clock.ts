import { SECONDS_A_DAY } from '@/engine';

const UTC8_SECONDS = 8 * 3600;

/** The day number in UTC+8, which is the backend's day wherever it runs. */
export function backendDay(now: number): number {
  return Math.floor((now / 1000 + UTC8_SECONDS) / SECONDS_A_DAY);
}
