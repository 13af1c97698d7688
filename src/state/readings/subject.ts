/** All that differs between a reading and a pairing, so that one mechanism can serve both. */
import type { z } from 'zod';

import { buildChart } from '@/engine';
import { changesChart } from '@/rules/profile';
import { newId } from '@/services/ids';
import {
  type FollowupRequest,
  pairingReplySchema,
  type Person,
  readingReplySchema,
  type Target,
} from '@/types/contract';
import { birthOf } from '@/types/profile';
import type { Pairing, Partner } from '@/types/reading';

import type { Reader, Transaction } from '../database';
import { analysisFrom, readingFrom } from '../replies';
import { pairingsTable, profilesTable, readingsTable } from '../tables';

export interface Subject<Reply = unknown> {
  path: string;
  schema: z.ZodType<Reply>;
  /** What a request for the text says about the people. */
  about: object;
  /** Resolves to false, and stores nothing, if a birth has changed since the request was made. */
  save(tx: Transaction, reply: Reply, createdAt: string): Promise<boolean>;
  /** What a follow-up is about, once there is a text. */
  written: FollowupRequest['target'] | null;
}

export async function partnerOf(reader: Reader, profileId: string): Promise<Partner | null> {
  const profile = await reader.get(profilesTable, profileId);
  return profile && { name: profile.name, birth: birthOf(profile) };
}

const personOf = (partner: Partner): Person => ({ ...partner, chart: buildChart(partner.birth) });

type Partners = Pairing['profileSnapshot'];

/** The two people as they are now. The snapshot stands in for a deleted profile. */
async function currentPartners(reader: Reader, pairing: Pairing): Promise<Partners> {
  const [a, b] = pairing.profileSnapshot;
  return [
    (await partnerOf(reader, pairing.profileAId)) ?? a,
    (await partnerOf(reader, pairing.profileBId)) ?? b,
  ];
}

function birthsDiffer([a, b]: Partners, [c, d]: Partners): boolean {
  return changesChart(a.birth, c.birth) || changesChart(b.birth, d.birth);
}

async function profileSubject(
  reader: Reader,
  id: string,
): Promise<Subject<z.infer<typeof readingReplySchema>> | null> {
  const partner = await partnerOf(reader, id);
  if (!partner) return null;
  const person = personOf(partner);
  const reading = await reader.get(readingsTable, id);
  return {
    path: '/readings',
    schema: readingReplySchema,
    about: { person },
    // An edit of the birth removes the request itself, so no stale reply gets this far.
    async save(tx, reply, createdAt) {
      tx.put(readingsTable, id, { ...readingFrom(reply), id: newId(), profileId: id, createdAt });
      return true;
    },
    written: reading && { kind: 'profile', id, person, reading: { aspects: reading.aspects } },
  };
}

async function pairingSubject(
  reader: Reader,
  id: string,
): Promise<Subject<z.infer<typeof pairingReplySchema>> | null> {
  const pairing = await reader.get(pairingsTable, id);
  if (!pairing) return null;
  const { type, result } = pairing;
  const pairOf = ([a, b]: Partners) => ({ type, a: personOf(a), b: personOf(b) });
  const partners = await currentPartners(reader, pairing);
  return {
    path: '/pairings',
    schema: pairingReplySchema,
    about: pairOf(partners),
    async save(tx, reply, createdAt) {
      const analysed = {
        ...pairing,
        profileSnapshot: partners,
        result: analysisFrom(reply),
        createdAt,
      };
      if (birthsDiffer(partners, await currentPartners(tx, analysed))) return false;
      tx.put(pairingsTable, id, analysed);
      return true;
    },
    written: result && { kind: 'pairing', id, ...pairOf(pairing.profileSnapshot), result },
  };
}

export function readSubject(reader: Reader, { kind, id }: Target): Promise<Subject | null> {
  return (kind === 'profile' ? profileSubject : pairingSubject)(reader, id);
}
