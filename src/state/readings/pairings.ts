import { v5 } from 'uuid';

import { currentPartners, partnerOf } from '@/rules/texts';
import type { PairChoice, Pairing, Partners } from '@/types/reading';
import type { Target } from '@/types/target';

import type { Reader } from '../database';
import { type Session, timestamp } from '../session';
import { profilesTable } from '../tables';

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
  const a = await reader.get(profilesTable, choice.profileAId);
  const b = await reader.get(profilesTable, choice.profileBId);
  if (!a || !b) return null;
  const profileSnapshot: Partners = [partnerOf(a), partnerOf(b)];
  return { ...choice, id, createdAt: timestamp(session), profileSnapshot, result: null };
}

export async function readPartners(reader: Reader, pairing: Pairing): Promise<Partners> {
  const profiles = await reader.getMany(profilesTable, [pairing.profileAId, pairing.profileBId]);
  return currentPartners(pairing, (id) => profiles.find((profile) => profile.id === id));
}
