import {
  assumedPillars,
  type Branch,
  type ChartCandidate,
  type ColumnName,
  type Element,
  elementOf,
  type PillarName,
  type Stem,
  STEMS,
} from '@/engine';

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

export function sentences(t: Translate, ...parts: (string | false | null | undefined)[]): string {
  return parts
    .filter((part) => typeof part === 'string')
    .reduce((first, second) => t('explain.reasons.phrase.sentences', { first, second }));
}

/** 年干, 年支 or 年柱: the part of a pillar that holds a stem, a branch or both. */
export function placeName(t: Translate, pillar: ColumnName, entry: string): string {
  if (entry.length > 1) return t(`explain.reasons.place.${pillar}Pillar`);
  const isStem = STEMS.some((stem) => stem === entry);
  return t(`explain.reasons.place.${pillar}${isStem ? 'Stem' : 'Branch'}`);
}

/** 年支 [巳]: a stem or branch with where it stands. */
export function placed(t: Translate, pillar: ColumnName, character: Stem | Branch): string {
  const place = placeName(t, pillar, character);
  return t('explain.reasons.phrase.placed', { place, character: marked(t, character) });
}

export function markedList(t: Translate, characters: readonly (Stem | Branch)[]): string {
  return listed(
    t,
    characters.map((character) => marked(t, character)),
  );
}

export function elementList(t: Translate, elements: readonly Element[], last?: 'or'): string {
  return listed(
    t,
    elements.map((element) => t(`cycle.element.${element}`)),
    last,
  );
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

/** The sentence that ends any verdict on a chart with no hour. */
export function provisional(t: Translate, chart: ChartCandidate): string | false {
  return chart.isProvisional && t('explain.reasons.structure.provisional');
}

/** The sentence that opens whatever rests on a pillar that the birth data does not settle. */
export function assumed(t: Translate, chart: ChartCandidate, name: PillarName): string | false {
  return assumedPillars(chart).includes(name) && t('explain.reasons.origin.assumed');
}
