import type { QueryClient } from '@tanstack/react-query';

import { deviceStorage } from '@/services/storage';

import { createQueryClient, type Database, ONLY, openDatabase, recordQuery } from './database';
import { settingsTable } from './settings';

export interface AppState {
  db: Database;
  queryClient: QueryClient;
}

/** Opens the stored data, and reads what the first frame needs. */
export async function launch(): Promise<AppState> {
  const db = await openDatabase(deviceStorage);
  const queryClient = createQueryClient(db);
  await queryClient.fetchQuery(recordQuery(db, settingsTable, ONLY));
  return { db, queryClient };
}
