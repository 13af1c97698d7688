import type { Branch, Stem } from '../cycle';
import type { BalefulSpirit, LuckySpirit } from './vocabulary';

type Spirit = LuckySpirit | BalefulSpirit;

/** Words that the library misprints, or spells in an old way, and what they stand for. */
export const MISPRINTS = {
  activity: { 启钻: '啟攢', 安碓磑: '安碓磑' },
  lucky: { 解除: '解神', 阴神: '除神', 天符: '天巫' },
  baleful: { 成日: '重日', 元武: '玄武' },
} as const;

/** The library's cells, by month branch and day pillar, in which a spirit breaks its own rule. */
export const CORRECTED_CELLS: Partial<
  Record<`${Branch}月${Stem}${Branch}`, { drop?: readonly Spirit[]; add?: readonly Spirit[] }>
> = {
  寅月辛未: { drop: ['解神'] },
  寅月丙戌: { add: ['月恩'] },
  卯月甲寅: { add: ['八專'] },
  卯月壬申: { add: ['除神'] },
  卯月丁丑: { add: ['天倉'] },
  辰月壬寅: { add: ['天德'] },
  巳月辛卯: { drop: ['時陰'], add: ['時陽'] },
  巳月乙卯: { drop: ['時陰'], add: ['時陽'] },
  午月戊午: { drop: ['月德'], add: ['月恩'] },
  未月癸酉: { drop: ['劫煞'] },
  申月甲子: { drop: ['時陽'] },
  申月壬申: { add: ['除神', '天倉'] },
  申月壬午: { drop: ['天德'] },
  申月庚寅: { add: ['解神'] },
  申月戊申: { add: ['除神'] },
  酉月己酉: { drop: ['月厭'] },
  酉月己巳: { add: ['重日'] },
  戌月甲子: { add: ['天巫'] },
  戌月辛丑: { drop: ['福德'] },
  戌月庚戌: { drop: ['月德'], add: ['月恩'] },
  亥月己丑: { drop: ['月空', '六合', '五合', '五富'], add: ['天巫', '福德', '月厭'] },
  亥月己酉: { drop: ['月德'], add: ['月德合'] },
  亥月庚申: { add: ['除神'] },
  亥月乙亥: { drop: ['月德', '血支'], add: ['月恩'] },
  亥月己卯: { drop: ['天德'] },
  子月庚午: { drop: ['五富'] },
  子月戊子: { drop: ['小耗'] },
  子月甲午: { add: ['解神'] },
  丑月甲申: { drop: ['生氣'] },
  丑月丁亥: { drop: ['時陰'], add: ['時陽'] },
  丑月癸巳: { add: ['時陰'] },
  丑月丙寅: { drop: ['月德'] },
};
