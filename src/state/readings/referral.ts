import { concernOf, helpLines, referralText } from '@/explain/referral';
import { translator } from '@/i18n/instance';
import type { Answer } from '@/types/reading';

import { type Session, timestamp } from '../session';
import { findTarget } from '../tables';
import type { Asking } from './calls';
import { addTurn } from './threads';

/**
 * Answers a cry for help on the device, so that no limit, outage or lost signal can hold it up.
 * Resolves to false for any other message.
 */
export async function referToHelp(
  session: Session,
  { target, language }: Asking,
  question: string,
): Promise<boolean> {
  const concern = concernOf(question);
  if (!concern) return false;
  const t = translator(language);
  const text = referralText(t, concern);
  const answer: Answer = {
    pro: text,
    plain: text,
    writer: 'rules',
    outcome: 'referred',
    helpLines: helpLines(t, concern),
  };
  await session.db.transact(async (tx) => {
    if (await findTarget(tx, target.id))
      await addTurn(tx, target, { question, answer, createdAt: timestamp(session) });
  });
  return true;
}
