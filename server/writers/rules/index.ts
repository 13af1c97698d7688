import type { Side } from '@/engine';
import { ASPECTS, LONGEST_TEXT, type Passage, type Person } from '@/types/contract';

import { answerFindings, type Finding, pairingFindings, readingFindings } from '../../findings';
import { withNames } from '../names';
import type { Writer } from '../writer';

/** A line for each finding. A line that would pass the contract's limit is left out. */
function passageOf(findings: Finding[], people?: Record<Side, Person>): Passage {
  const join = (version: keyof Passage): string =>
    findings
      .map((finding) => (people ? withNames(finding, people) : finding)[version])
      .reduce((text, line) =>
        text.length + line.length < LONGEST_TEXT ? `${text}\n${line}` : text,
      );
  return { pro: join('pro'), plain: join('plain') };
}

/** Writes with no model, by setting the findings down as they are. */
export const rulesWriter: Writer = {
  async reading(request) {
    const findings = readingFindings(request);
    const aspects = ASPECTS.map((key) => ({ key, ...passageOf(findings[key]), grounds: [] }));
    return { aspects, writer: 'rules' };
  },

  async pairing(request) {
    const { score, strengths, challenges, advice } = pairingFindings(request);
    return {
      score,
      strengths: passageOf(strengths, request),
      challenges: passageOf(challenges, request),
      advice: passageOf(advice, request),
      writer: 'rules',
    };
  },

  async followup(request) {
    const people = request.target.kind === 'pairing' ? request.target : undefined;
    return { ...passageOf(answerFindings(request), people), writer: 'rules', outcome: 'answered' };
  },
};
