import {
  type DayMasterStrength,
  EXTRA_PILLARS,
  LIFE_STAGES,
  type Nature,
  NAYIN,
  type PillarName,
  RELATION_KINDS,
  SPIRITS,
  STRUCTURES,
  TEN_GODS,
} from '@/engine';

import { asWritten } from '../words';

export const terms = {
  tenGod: asWritten([...TEN_GODS, '日主']),
  spirit: asWritten(SPIRITS),
  nayin: asWritten(NAYIN),
  lifeStage: asWritten(LIFE_STAGES),
  relation: { ...asWritten(RELATION_KINDS), 五合: '天干五合', 相沖: '天干相沖' },
  structure: asWritten(STRUCTURES),
  extraPillar: asWritten(EXTRA_PILLARS),
  nature: { auspicious: '吉', neutral: '中性', inauspicious: '宜留意' } satisfies Record<
    Nature,
    string
  >,
  strength: { strong: '身強', balanced: '中和', weak: '身弱' } satisfies Record<
    DayMasterStrength,
    string
  >,
  pillar: { year: '年柱', month: '月柱', day: '日柱', hour: '時柱' } satisfies Record<
    PillarName,
    string
  >,
  polarity: { yang: '陽', yin: '陰' },
  direction: { forward: '順行', backward: '逆行' },
  /** The kinds of term, which also head the rows of the pillar table. */
  kind: {
    tenGod: '十神',
    stem: '天干',
    branch: '地支',
    hiddenStem: '藏干',
    lifeStage: '星運',
    selfSeat: '自坐',
    voidPair: '空亡',
    nayin: '納音',
    spirit: '神煞',
    relation: '合沖刑害',
    extraPillar: '胎命身',
    structure: '格局',
  },
} as const;
