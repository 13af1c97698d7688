import type { QueryClient } from '@tanstack/react-query';

import type { Database } from './database';

export async function deleteAllData(db: Database, queryClient: QueryClient): Promise<void> {
  await db.transact((tx) => tx.removeEverything());
  queryClient.removeQueries({ type: 'inactive' });
}
