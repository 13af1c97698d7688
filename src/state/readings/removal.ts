/** What goes with an edit or a delete. Removing a request's record also drops its reply. */
import type { Pairing } from '@/types/reading';

import type { Database, Transaction } from '../database';
import {
  messagesTable,
  pairingsTable,
  passesTable,
  readingsTable,
  requestsTable,
  threadsTable,
} from '../tables';
import { requestId } from './threads';

function dropRequests(tx: Transaction, targetId: string): void {
  tx.remove(requestsTable, requestId(targetId, 'text'));
  tx.remove(requestsTable, requestId(targetId, 'answer'));
}

/** For new birth data. The messages and the pass stay. */
export function clearReading(tx: Transaction, profileId: string): void {
  tx.remove(readingsTable, profileId);
  dropRequests(tx, profileId);
}

function removeBelongings(tx: Transaction, targetId: string): void {
  dropRequests(tx, targetId);
  tx.remove(threadsTable, targetId);
  tx.removeAll(messagesTable, `${targetId}.`);
  tx.removeAll(passesTable, `${targetId}.`);
}

function removePairing(tx: Transaction, id: string): void {
  tx.remove(pairingsTable, id);
  removeBelongings(tx, id);
}

export function deletePairing(db: Database, id: string): Promise<void> {
  return db.transact((tx) => removePairing(tx, id));
}

export function pairingsWith(all: Pairing[], profileId: string): Pairing[] {
  return all.filter(({ profileAId, profileBId }) => [profileAId, profileBId].includes(profileId));
}

export async function removeReadingsOf(
  tx: Transaction,
  profileId: string,
  withPairings: boolean,
): Promise<void> {
  tx.remove(readingsTable, profileId);
  removeBelongings(tx, profileId);
  if (!withPairings) return;
  for (const { id } of pairingsWith(await tx.list(pairingsTable), profileId)) removePairing(tx, id);
}
