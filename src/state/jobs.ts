import { useMutationState } from '@tanstack/react-query';

import type { Session } from './session';

/** How long a screen can still say why a job failed. */
const REMEMBERED_MS = 10 * 60_000;

const named = (name: string): { mutationKey: string[] } => ({ mutationKey: ['job', name] });

/** Runs work that no screen owns. While a job of this name runs, it does nothing: a double tap. */
export async function runJob<Result>(
  { queryClient }: Session,
  name: string,
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  const cache = queryClient.getMutationCache();
  const earlier = cache.find(named(name));
  if (earlier?.state.status === 'pending') return undefined;
  if (earlier) cache.remove(earlier);
  return cache
    .build(queryClient, { ...named(name), mutationFn: work, gcTime: REMEMBERED_MS })
    .execute(undefined);
}

export interface Job {
  isPending: boolean;
  error: Error | null;
  /** In milliseconds since 1970. */
  startedAt: number;
}

export function useJob(name: string): Job {
  const [state] = useMutationState({ filters: named(name) });
  return {
    isPending: state?.status === 'pending',
    error: state?.error ?? null,
    startedAt: state?.submittedAt ?? 0,
  };
}
