import { explain } from '@/explain/chart';
import {
  holdsTerm,
  pillarsWith,
  type Term,
  termMeaning,
  termName,
  termTopic,
} from '@/explain/readings';
import type { Passage } from '@/types/contract';

import type { Subject } from './subject';
import { say, type Voice } from './voice';

export function meaningOf({ t, words }: Voice, term: Term): Passage {
  return say(words.answers.term.meaning, {
    term: termName(t, term),
    meaning: termMeaning(t, term),
  });
}

/** Whether a chart has a term, and for a practitioner where and why. */
export function termOnChart({ voice, chart }: Subject, term: Term): Passage[] {
  const words = voice.words.answers.term;
  const holds = holdsTerm(chart, term);
  const pillars = pillarsWith(chart, term);
  const topic = termTopic(chart, term);
  const paragraphs = topic ? explain(voice.t, chart, topic).reason.split('\n\n') : [];
  const presence = pillars.length > 0 ? words.present : holds ? words.holds : words.absent;
  return [
    ...(holds === undefined ? [] : [say(presence, { pillars: voice.pillars(pillars) })]),
    // An explanation brackets the characters that the screen colours.
    ...paragraphs.map((text) => ({ pro: text.replace(/[[\]]/g, ''), plain: '' })),
  ];
}
