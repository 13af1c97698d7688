import type { ExtraPillar, Nature, PillarName, Relation, Spirit, Stem } from '@/engine';

export type PillarTopic = { readonly pillar: PillarName } & (
  | {
      readonly kind: 'stem' | 'branch' | 'tenGod' | 'lifeStage' | 'selfSeat' | 'nayin' | 'voidPair';
    }
  | { readonly kind: 'hiddenStem'; readonly stem: Stem }
  | { readonly kind: 'spirit'; readonly spirit: Spirit }
);

/** Something on a chart that can be tapped. */
export type Topic =
  | PillarTopic
  | { readonly kind: 'relation'; readonly relation: Relation }
  | { readonly kind: 'extraPillar'; readonly name: ExtraPillar }
  | { readonly kind: 'structure' };

export interface Explanation {
  readonly title: string;
  /** What kind of term it is, and where it stands. */
  readonly context: string;
  readonly meaning: string;
  /** Why it stands here. A stem or branch to colour by its element is in brackets: `[巳]`. */
  readonly reason: string;
  readonly nature?: Nature;
  /** Book and chapter, without a label. */
  readonly source?: string;
}

export type ExplanationBody = Omit<Explanation, 'context'>;
