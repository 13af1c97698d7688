import { type Side, SIDES } from '@/engine';
import { ASPECTS, LONGEST_TEXT, type Passage, type Person } from '@/types/contract';

import {
  answerFindings,
  type Finding,
  pairingFindings,
  PLACEHOLDERS,
  readingFindings,
} from '../../findings';
import type { Writer } from '../writer';

type People = Record<Side, Person>;

/** In one pass, so that a name which looks like a placeholder stays as it is. */
function withNames(text: string, people?: People): string {
  return text.replace(/\[\w\]/g, (placeholder) => {
    const side = SIDES.find((one) => PLACEHOLDERS[one] === placeholder);
    return side && people ? people[side].name : placeholder;
  });
}

/** A line for each finding. Only names of many long emoji can make the last ones overflow. */
function passageOf(findings: Finding[], people?: People): Passage {
  const join = (version: keyof Passage): string =>
    findings
      .map((finding) => withNames(finding[version], people))
      .reduce((text, line) =>
        text.length + line.length < LONGEST_TEXT ? `${text}\n${line}` : text,
      );
  return { pro: join('pro'), plain: join('plain') };
}

/** Writes with no model, by setting the findings down as they are. */
export const rulesWriter: Writer = {
  async reading(request) {
    const findings = readingFindings(request);
    const aspects = ASPECTS.map((key) => ({ key, ...passageOf(findings[key]) }));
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
    return { ...passageOf(answerFindings(request), people), writer: 'rules' };
  },
};
