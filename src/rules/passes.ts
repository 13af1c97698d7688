import { limits } from '@/config';
import { SECONDS_A_DAY } from '@/engine';
import type { Purchase } from '@/types/contract';

/** The passes bought for one target, in any order. Times here are milliseconds since 1970. */
type Passes = readonly Pick<Purchase, 'transactionId' | 'purchasedAt'>[];

const DAY = SECONDS_A_DAY * 1000;

/** Each transaction adds 30 days, once, to the later of its own time and the expiry so far. */
export function passExpiry(passes: Passes, latestStart = Infinity): number | null {
  const times = new Map(
    passes.map((pass) => [pass.transactionId, Math.min(Date.parse(pass.purchasedAt), latestStart)]),
  );
  return [...times.values()]
    .sort((a, b) => a - b)
    .reduce<number | null>(
      (expiry, time) => Math.max(time, expiry ?? time) + limits.passDays * DAY,
      null,
    );
}

/** Rounded up, so an active pass never shows 0. One dated in the future gains no days by it. */
export function passDaysLeft(passes: Passes, now: number): number {
  return Math.max(0, Math.ceil(((passExpiry(passes, now) ?? now) - now) / DAY));
}

export function isPassActive(passes: Passes, now: number): boolean {
  return passDaysLeft(passes, now) > 0;
}
