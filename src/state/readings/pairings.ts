import { v5 } from 'uuid';

import type { Target } from '@/types/contract';
import type { Language } from '@/types/language';
import type { PairChoice, Pairing } from '@/types/reading';

import type { Reader } from '../database';
import { requireConnection, type Session, timestamp } from '../session';
import { pairingsTable } from '../tables';
import { generate, mayGenerate } from './generate';
import { partnerOf } from './subject';

/** The id follows from the two people, in either order, and the type, so a pairing has only one. */
export function pairingTarget({ profileAId, profileBId, type }: PairChoice): Target {
  const [first, second] = [profileAId, profileBId].sort() as [string, string];
  return { kind: 'pairing', id: v5(`${second} ${type}`, first) };
}

/** A pairing that is yet to be stored and analysed, or null if either profile is gone. */
export async function draftPairing(
  session: Session,
  choice: PairChoice,
  reader: Reader = session.db,
): Promise<Pairing | null> {
  const { id } = pairingTarget(choice);
  const a = await partnerOf(reader, choice.profileAId);
  const b = await partnerOf(reader, choice.profileBId);
  const createdAt = timestamp(session);
  return a && b && { ...choice, id, createdAt, profileSnapshot: [a, b], result: null };
}

/** Stores a pairing that is yet to be analysed, unless it is there already. */
export function createPairing(session: Session, choice: PairChoice): Promise<void> {
  return session.db.transact(async (tx) => {
    const draft = await draftPairing(session, choice, tx);
    if (draft && !(await tx.get(pairingsTable, draft.id))) tx.put(pairingsTable, draft.id, draft);
  });
}

/** Resolves to true once the pairing is stored or being written, and to false if it needs a pass. */
export async function analyse(
  session: Session,
  choice: PairChoice,
  language: Language,
): Promise<boolean> {
  const target = pairingTarget(choice);
  if ((await session.db.get(pairingsTable, target.id))?.result) return true;
  if (!(await mayGenerate(session, session.db, target))) return false;
  await requireConnection(session);
  await createPairing(session, choice);
  // The result's screen shows how it ends.
  generate(session, { target, language }).catch(() => undefined);
  return true;
}
