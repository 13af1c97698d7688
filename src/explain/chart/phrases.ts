import { type Branch, elementOf, type PillarName, type Stem, STEMS } from '@/engine';

import { pinyinOf, spelled } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';

/** A stem or branch that the screen colours by its element. */
export function marked(t: Translate, character: Stem | Branch): string {
  const pinyin = pinyinOf(t, character);
  return pinyin ? `[${character}] ${pinyin}` : `[${character}]`;
}

/** The stems and branches in one of the engine's table entries, such as `申子辰`. */
export function charactersOf(entry: string): (Stem | Branch)[] {
  return [...entry] as (Stem | Branch)[];
}

export function listed(t: Translate, items: readonly string[], last: 'and' | 'or' = 'and'): string {
  const head = items.slice(0, -1).join(t('explain.reasons.phrase.comma'));
  return [head, ...items.slice(-1)].filter(Boolean).join(t(`explain.reasons.phrase.${last}`));
}

export function sentences(t: Translate, ...parts: (string | false | null)[]): string {
  return parts
    .filter((part) => typeof part === 'string')
    .reduce((first, second) => t('explain.reasons.phrase.sentences', { first, second }));
}

/** 年干, 年支 or 年柱: the part of a pillar that holds a stem, a branch or both. */
export function placeName(t: Translate, pillar: PillarName, entry: string): string {
  if (entry.length > 1) return t(`explain.reasons.place.${pillar}Pillar`);
  const isStem = STEMS.some((stem) => stem === entry);
  return t(`explain.reasons.place.${pillar}${isStem ? 'Stem' : 'Branch'}`);
}

export function elementName(t: Translate, character: Stem | Branch): string {
  return t(`cycle.element.${elementOf(character)}`);
}

/** 己土, or `己 Jǐ (Earth)`. */
export function withElement(t: Translate, character: Stem | Branch): string {
  return t('explain.reasons.phrase.stemTitle', {
    character: spelled(t, character),
    element: elementName(t, character),
  });
}
