import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { changesChart } from '@/rules/profile';
import { birthOf } from '@/types/profile';
import type { Message, Pairing, Partner, Reading, Thread } from '@/types/reading';

import { storedQuery, useDatabase, useNewestFirst, useRecord } from '../database';
import { type Job, useJob } from '../jobs';
import {
  messagesTable,
  pairingsTable,
  profilesTable,
  readingsTable,
  requestsTable,
  threadsTable,
} from '../tables';
import { lastMessages, readThread, requestId } from './threads';

/** Undefined while it loads, and null where there is none. */
export function useReading(profileId: string): Reading | null | undefined {
  return useRecord(readingsTable, profileId).data;
}

export function usePairing(id: string): Pairing | null | undefined {
  return useRecord(pairingsTable, id).data;
}

/** Newest first, and undefined while they load. */
export function usePairings(): Pairing[] | undefined {
  return useNewestFirst(pairingsTable);
}

function useHasChanged(profileId: string, { birth }: Partner): boolean {
  const { data: profile } = useRecord(profilesTable, profileId);
  return useMemo(() => (profile ? changesChart(birth, birthOf(profile)) : false), [birth, profile]);
}

/** Whether either birth has been edited since the analysis. */
export function useIsOutdated({
  profileAId,
  profileBId,
  profileSnapshot,
  result,
}: Pairing): boolean {
  const changed = [
    useHasChanged(profileAId, profileSnapshot[0]),
    useHasChanged(profileBId, profileSnapshot[1]),
  ];
  return result !== null && changed.includes(true);
}

export interface Generation extends Job {
  /** Also true where the app stopped while the request ran, which leaves no `error`. */
  hasFailed: boolean;
}

export function useGeneration(targetId: string): Generation {
  const id = requestId(targetId, 'text');
  const job = useJob(id);
  const { data: request, isFetching } = useRecord(requestsTable, id);
  const isUnfinished = Boolean(request) && !isFetching;
  return { ...job, hasFailed: !job.isPending && (job.error !== null || isUnfinished) };
}

export function useAnswering(threadId: string): Job {
  return useJob(requestId(threadId, 'answer'));
}

export function useThread(id: string): Thread | undefined {
  const db = useDatabase();
  return useQuery(storedQuery(threadsTable, id, 'thread', () => readThread(db, id))).data;
}

export function useLastMessages(threadId: string, most: number): Message[] | undefined {
  const db = useDatabase();
  return useQuery({
    ...storedQuery(messagesTable, threadId, `last ${most}`, () => lastMessages(db, threadId, most)),
    placeholderData: keepPreviousData,
  }).data;
}
