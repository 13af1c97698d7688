import {
  type Four,
  type Pillar,
  PILLAR_NAMES,
  type PillarName,
  type Spirit,
  type Stem,
} from '@/engine';
import type { Translate } from '@/i18n/instance';

import type { PillarRow } from './layout';

/** What was tapped in a column. `pillar` is its head. */
export type Cell =
  | { readonly kind: 'pillar' }
  | { readonly kind: Exclude<PillarRow, 'hiddenStem' | 'spirit'> }
  | { readonly kind: 'hiddenStem'; readonly stem: Stem }
  | { readonly kind: 'spirit'; readonly spirit: Spirit };

export interface PillarColumn {
  /** Heads the column, and begins what a screen reader says of each cell. */
  title: string;
  /** Null for an unknown hour. */
  pillar: Pillar | null;
  /** Sets the day pillar, or one that time brings, apart from the others. */
  tint?: 'day' | 'flow';
  onExplain?: (cell: Cell) => void;
}

export function natalColumns(
  t: Translate,
  pillars: Four<Pillar>,
  onExplain?: (pillar: PillarName, cell: Cell) => void,
): PillarColumn[] {
  return PILLAR_NAMES.map((name, index) => ({
    title: t(`terms.pillar.${name}`),
    pillar: pillars[index] ?? null,
    tint: name === 'day' ? name : undefined,
    onExplain: onExplain && ((cell) => onExplain(name, cell)),
  }));
}
