/** What the device keeps of each reply. A field that is not named here is never stored. */
import type { FollowupReply, PairingReply, Purchase, WrittenReading } from '@/types/contract';
import type { BoughtPass } from '@/types/purchases';
import type { Analysis, Answer, Reading } from '@/types/reading';

export function readingFrom({
  aspects,
  writer,
}: WrittenReading): Pick<Reading, 'aspects' | 'writer'> {
  return { aspects, writer };
}

export function analysisFrom({
  score,
  strengths,
  challenges,
  advice,
  writer,
}: PairingReply): Analysis {
  return { score, strengths, challenges, advice, writer };
}

export function answerFrom({
  pro,
  plain,
  writer,
  outcome,
  suggestions,
  helpLines,
}: FollowupReply): Answer {
  return { pro, plain, writer, outcome, suggestions, helpLines };
}

export function passFrom({ transactionId, purchasedAt, startsAt }: Purchase): BoughtPass {
  return { transactionId, purchasedAt, startsAt };
}
