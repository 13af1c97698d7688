import {
  type Aspect,
  ASPECTS,
  type FollowupRequest,
  type PairingRequest,
  type ReadingRequest,
} from '@/types/contract';

import { aspectFindings } from './aspects';
import { findForQuestion } from './followup';
import { pairOf } from './pair';
import { challenges, counsel, pairYears, strengths, summary } from './pairSections';
import { subjectOf } from './subject';
import { type Finding, numbered, Voice } from './voice';

export { type Finding, PLACEHOLDERS } from './voice';

interface PairingFindings extends Record<'strengths' | 'challenges' | 'advice', Finding[]> {
  score: number;
}

export function readingFindings(request: ReadingRequest): Record<Aspect, Finding[]> {
  const subject = subjectOf(request.person, request.today, new Voice(request.language));
  const entries = ASPECTS.map((aspect) => [
    aspect,
    numbered(aspect, aspectFindings(subject, aspect)),
  ]);
  return Object.fromEntries(entries);
}

/** No section is empty. The two people are named by `PLACEHOLDERS`. */
export function pairingFindings(request: PairingRequest): PairingFindings {
  const pair = pairOf(request, request.today, new Voice(request.language));
  return {
    score: pair.comparison.score,
    strengths: numbered('strength', [...summary(pair), ...strengths(pair)]),
    challenges: numbered('challenge', challenges(pair)),
    advice: numbered('advice', [...counsel(pair), ...pairYears(pair)]),
  };
}

/** The facts for a question, then the chart's main facts, so it is never empty. */
export function followupFindings(request: FollowupRequest): Finding[] {
  const { answer, main } = findForQuestion(request);
  return [...answer, ...main];
}

/** Only the facts that answer a question or, where it names nothing known, what can be asked. */
export function answerFindings(request: FollowupRequest): Finding[] {
  const { answer } = findForQuestion(request);
  if (answer.length > 0) return answer;
  const text = new Voice(request.language).words.cannotAnswer[request.target.kind];
  return numbered('q', [{ pro: text, plain: text }]);
}
