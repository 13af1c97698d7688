import {
  type Aspect,
  ASPECTS,
  type FollowupRequest,
  type Passage,
  type Person,
} from '@/types/contract';

import { followupFindings, pairingFindings, PLACEHOLDERS, readingFindings } from '../../findings';
import { withNames } from '../names';
import type { Writer } from '../writer';
import type { AskModel } from './client';
import { withDoubts } from './doubts';
import { type Part, promptFor } from './prompts';

/** Written side by side, since all eleven in one call would outlast the app's patience. */
const GROUPS: Aspect[][] = [
  ['overview', 'personality', 'study'],
  ['career', 'wealth', 'health'],
  ['romance', 'marriage', 'family'],
  ['relationships', 'trend'],
];

const NAMING = `Call persons a and b ${PLACEHOLDERS.a} and ${PLACEHOLDERS.b}, as the facts do.`;

const TASKS = {
  reading: 'Write these aspects of one person’s reading, addressed to that person.',
  pairing:
    'Write this part of a comparison of two people, for the given type of relationship. ' +
    `Cite both charts. The score is settled: explain it, and give no other. ${NAMING}`,
  followup:
    'Answer "question" about the person or pair. "earlier" and "messages" hold the beginnings of ' +
    'what was already said. If the facts do not settle the question, say so.',
};

/** How many characters of earlier text a follow-up repeats, to stay within a small context. */
const KEPT = { earlier: 100, message: 150 };

function beginning(text: string, characters: number): string {
  const all = [...text];
  return all.length > characters ? `${all.slice(0, characters).join('')}…` : text;
}

function who({ name, birth }: Person): object {
  return { name, gender: birth.gender === 'M' ? 'male' : 'female' };
}

function aboutTarget({ target }: FollowupRequest): object {
  const earlier = ({ pro }: Passage): string => beginning(pro, KEPT.earlier);
  if (target.kind === 'profile') {
    const aspects = target.reading.aspects.map((aspect) => [aspect.key, earlier(aspect)]);
    return { person: who(target.person), earlier: Object.fromEntries(aspects) };
  }
  const { score, ...passages } = target.result;
  const parts = Object.entries(passages).map(([key, passage]) => [key, earlier(passage)]);
  const { type, a, b } = target;
  return { type, a: who(a), b: who(b), score, earlier: Object.fromEntries(parts) };
}

/** Finds a part among replies, whose schemas have made sure that it is there. */
function passageIn(replies: Record<string, Part>[], key: string): Passage {
  const { pro, plain } = Object.assign({}, ...replies)[key] as Part;
  return { pro, plain };
}

export function modelWriter(ask: AskModel): Writer {
  return {
    async reading(request, listener) {
      const findings = readingFindings(request);
      const context = { today: request.today, person: who(request.person) };
      const prompts = GROUPS.map((group) => {
        const facts = Object.fromEntries(group.map((key) => [key, findings[key]]));
        return promptFor(TASKS.reading, request.language, facts, context);
      });
      const replies = await ask(prompts, listener);
      const aspects = ASPECTS.map((key) => {
        const passage = passageIn(replies, key);
        return {
          key,
          grounds: [],
          ...(key === 'overview' ? withDoubts(passage, request) : passage),
        };
      });
      return { aspects, writer: 'model' };
    },

    async pairing(request, listener) {
      const { language, today, type, a, b } = request;
      const { score, strengths, challenges, advice } = pairingFindings(request);
      const context = { today, type, a: who(a), b: who(b), score };
      const prompts = Object.entries({ strengths, challenges, advice }).map(([key, facts]) =>
        promptFor(TASKS.pairing, language, { [key]: facts }, context),
      );
      const replies = await ask(prompts, listener);
      return {
        score,
        strengths: withNames(withDoubts(passageIn(replies, 'strengths'), request), request),
        challenges: withNames(passageIn(replies, 'challenges'), request),
        advice: withNames(passageIn(replies, 'advice'), request),
        writer: 'model',
      };
    },

    async followup(request, listener) {
      const { language, today, target, question } = request;
      const messages = request.messages.map((message) => ({
        role: message.role,
        text: beginning(message.role === 'user' ? message.text : message.plain, KEPT.message),
      }));
      const facts = { answer: followupFindings(request) };
      const context = { today, ...aboutTarget(request), messages, question };
      const isPair = target.kind === 'pairing';
      const task = isPair ? `${TASKS.followup} ${NAMING}` : TASKS.followup;
      const replies = await ask([promptFor(task, language, facts, context)], listener);
      const answer = passageIn(replies, 'answer');
      return {
        ...(isPair ? withNames(answer, target) : answer),
        outcome: 'answered',
        writer: 'model',
      };
    },
  };
}
