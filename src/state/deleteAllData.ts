import { deleteSharedFiles } from '@/services/sharing';

import type { Session } from './session';

/** Replies on their way are dropped, since their requests' records go with everything else. */
export async function deleteAllData({ db, queryClient }: Session): Promise<void> {
  await db.transact((tx) => tx.removeEverything());
  queryClient.removeQueries({ type: 'inactive' });
  deleteSharedFiles();
}
