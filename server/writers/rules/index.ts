import { ASPECTS, type PairingPart, type Passage } from '@/types/contract';

import { pairingFindings, readingFindings, readingGrounds } from '../../findings';
import { Voice } from '../../findings/voice';
import { withNames } from '../names';
import type { Writer } from '../writer';
import { answer } from './answers';

/** The verdict runs on into its grounds. The last finding is the thing to do, and stands apart. */
function paragraphs(voice: Voice, findings: Passage[]): Passage {
  const [body, step] = [
    voice.sentences(findings.slice(0, -1)),
    voice.sentences(findings.slice(-1)),
  ];
  return { pro: `${body.pro}\n${step.pro}`, plain: `${body.plain}\n${step.plain}` };
}

/** Writes with no model, by setting the findings down as paragraphs. */
export const rulesWriter: Writer = {
  async reading(request) {
    const voice = new Voice(request.language);
    const findings = readingFindings(request);
    const grounds = readingGrounds(request);
    const aspects = ASPECTS.map((key) => ({
      key,
      ...paragraphs(voice, findings[key]),
      grounds: grounds[key],
    }));
    return { aspects, writer: 'rules' };
  },

  async pairing(request) {
    const voice = new Voice(request.language);
    const findings = pairingFindings(request);
    const part = (key: PairingPart): Passage =>
      withNames(paragraphs(voice, findings[key]), request);
    return {
      score: findings.score,
      strengths: part('strengths'),
      challenges: part('challenges'),
      advice: part('advice'),
      writer: 'rules',
    };
  },

  async followup(request) {
    const { target } = request;
    const reply = answer(request);
    return {
      ...reply,
      ...(target.kind === 'pairing' && withNames(reply, target)),
      writer: 'rules',
    };
  },
};
