import {
  type Branch,
  type Element,
  type Ganzhi,
  ganzhiText,
  type PillarName,
  type Side,
  type Stem,
} from '@/engine';
import { type Translate, translator } from '@/i18n/instance';
import type { Passage } from '@/types/contract';
import type { Language } from '@/types/language';

import { wordLists, type Words } from './words';

/** A fact about a chart. It holds no text of the user's, so a model may trust it. */
export interface Finding extends Passage {
  id: string;
}

/** How findings name the two people of a pair. */
export const PLACEHOLDERS: Record<Side, string> = { a: '[A]', b: '[B]' };

/** One template for both versions, or the professional one and then the plain one. */
export type Phrase = string | readonly [pro: string, plain: string];
type Slot = string | number | Passage;
type Version = keyof Passage;

const inBoth = (word: (version: Version) => string): Passage => ({
  pro: word('pro'),
  plain: word('plain'),
});
const read = (slot: Slot, version: Version): string =>
  typeof slot === 'object' ? slot[version] : `${slot}`;

/** Fills both versions of a phrase at once. A slot that is a passage gives each its own half. */
export function say(phrase: Phrase, slots: Record<string, Slot> = {}): Passage {
  const template = typeof phrase === 'string' ? phrase : { pro: phrase[0], plain: phrase[1] };
  return inBoth((version) =>
    read(template, version).replace(/{{(\w+)}}/g, (_, name: string) => {
      const slot = slots[name];
      if (slot === undefined) throw new Error(`Nothing fills the slot ${name}`);
      return read(slot, version);
    }),
  );
}

/** Gives each passage its id, and a capital to each English sentence that opens with a slot. */
export function numbered(prefix: string, passages: readonly Passage[]): Finding[] {
  return passages.map((passage, index) => ({
    id: `${prefix}${index + 1}`,
    ...inBoth((version) =>
      passage[version].replace(/(?<=^|\. )[a-z]/g, (letter) => letter.toUpperCase()),
    ),
  }));
}

/** One language's words, with the app's own names for the terms. */
export class Voice {
  readonly words: Words;
  readonly t: Translate;

  constructor(language: Language) {
    this.words = wordLists[language];
    this.t = translator(language);
  }

  /** Leaves out what is empty or repeated in a version. */
  list(items: readonly Slot[]): Passage {
    const { comma, and } = this.words.grammar;
    return inBoth((version) => {
      const texts = [...new Set(items.map((item) => read(item, version)))].filter(Boolean);
      const last = texts.pop() ?? '';
      return texts.length > 0 ? texts.join(comma) + and + last : last;
    });
  }

  sentences(passages: readonly Passage[]): Passage {
    return inBoth((version) =>
      [...new Set(passages.map((passage) => passage[version]))]
        .filter(Boolean)
        .join(this.words.grammar.space),
    );
  }

  character(text: Stem | Branch): string {
    return say(this.words.grammar.spoken, { text, sound: this.t(`cycle.sound.${text}`) }).pro;
  }

  ganzhi(pillar: Ganzhi): string {
    const sound = [pillar.stem, pillar.branch].map((text) => this.t(`cycle.sound.${text}`));
    return say(this.words.grammar.spoken, { text: ganzhiText(pillar), sound: sound.join(' ') }).pro;
  }

  element(element: Element): string {
    return this.t(`cycle.element.${element}`);
  }

  pillar(name: PillarName): string {
    return say(this.words.grammar.pillar, { name: this.t(`terms.pillar.${name}`) }).pro;
  }
}
