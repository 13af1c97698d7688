import type { LuckDirection } from '../types';
import type { Spirit } from './register';

/** What is looked up in a table's columns. `itself` looks nothing up: a listed pillar is enough. */
export type StarBasis =
  | 'yearStem'
  | 'dayStem'
  | 'yearBranch'
  | 'dayBranch'
  | 'monthBranch'
  | 'yearNayin'
  | 'yearDecade'
  | 'dayDecade'
  | 'hourPillar'
  | 'itself';

/**
 * Spaces part the columns. A cell lists stems, branches or whole pillars, and the star lands on a
 * pillar that has any one of them; `-` is an empty cell. The year branch and the day branch never
 * mark their own pillar.
 */
interface StarTable {
  readonly from: readonly StarBasis[];
  /** Only for a yang-year man or yin-year woman (forward), or only for the others. */
  readonly direction?: LuckDirection;
  readonly columns: string;
  readonly rows: Partial<Record<Spirit, string>>;
}

export const STAR_TABLES: readonly StarTable[] = [
  {
    from: ['dayStem', 'yearStem'],
    columns: '甲 乙 丙 丁 戊 己 庚 辛 壬 癸',
    rows: {
      天乙貴人: '丑未 子申 亥酉 亥酉 丑未 子申 丑未 寅午 卯巳 卯巳',
      太極貴人: '子午 子午 卯酉 卯酉 辰戌丑未 辰戌丑未 寅亥 寅亥 巳申 巳申',
      文昌貴人: '巳 午 申 酉 申 酉 亥 子 寅 卯',
      天廚貴人: '巳 午 巳 午 申 酉 亥 子 寅 卯',
      福星貴人: '寅子 卯丑 寅子 亥 申 未 午 巳 辰 卯丑',
      金輿: '辰 巳 未 申 未 申 戌 亥 丑 寅',
      國印貴人: '戌 亥 丑 寅 丑 寅 辰 巳 未 申',
    },
  },
  {
    from: ['dayStem'],
    columns: '甲 乙 丙 丁 戊 己 庚 辛 壬 癸',
    rows: {
      祿神: '寅 卯 巳 午 巳 午 申 酉 亥 子',
      羊刃: '卯 寅 午 巳 午 巳 酉 申 子 亥',
      飛刃: '酉 申 子 亥 子 亥 卯 寅 午 巳',
      紅艷煞: '午 午 寅 未 辰 辰 戌 酉 子 申',
      流霞: '酉 戌 未 申 巳 午 辰 卯 亥 寅',
    },
  },
  {
    from: ['yearBranch', 'dayBranch'],
    columns: '申子辰 巳酉丑 寅午戌 亥卯未',
    rows: {
      驛馬: '寅 亥 申 巳',
      桃花: '酉 午 卯 子',
      將星: '子 酉 午 卯',
      華蓋: '辰 丑 戌 未',
      劫煞: '巳 寅 亥 申',
      亡神: '亥 申 巳 寅',
    },
  },
  {
    from: ['yearBranch'],
    columns: '子 丑 寅 卯 辰 巳 午 未 申 酉 戌 亥',
    rows: {
      紅鸞: '卯 寅 丑 子 亥 戌 酉 申 未 午 巳 辰',
      天喜: '酉 申 未 午 巳 辰 卯 寅 丑 子 亥 戌',
      孤辰: '寅 寅 巳 巳 巳 申 申 申 亥 亥 亥 寅',
      寡宿: '戌 戌 丑 丑 丑 辰 辰 辰 未 未 未 戌',
      災煞: '午 卯 子 酉 午 卯 子 酉 午 卯 子 酉',
      勾絞煞: '卯 辰 巳 午 未 申 酉 戌 亥 子 丑 寅',
      喪門: '寅 卯 辰 巳 午 未 申 酉 戌 亥 子 丑',
      弔客: '戌 亥 子 丑 寅 卯 辰 巳 午 未 申 酉',
      披麻: '酉 戌 亥 子 丑 寅 卯 辰 巳 午 未 申',
    },
  },
  {
    from: ['yearBranch'],
    direction: 'forward',
    columns: '子 丑 寅 卯 辰 巳 午 未 申 酉 戌 亥',
    rows: {
      元辰: '未 申 酉 戌 亥 子 丑 寅 卯 辰 巳 午',
    },
  },
  {
    from: ['yearBranch'],
    direction: 'backward',
    columns: '子 丑 寅 卯 辰 巳 午 未 申 酉 戌 亥',
    rows: {
      元辰: '巳 午 未 申 酉 戌 亥 子 丑 寅 卯 辰',
    },
  },
  {
    from: ['monthBranch'],
    columns: '子 丑 寅 卯 辰 巳 午 未 申 酉 戌 亥',
    rows: {
      天德貴人: '巳 庚 丁 申 壬 辛 亥 甲 癸 寅 丙 乙',
      天德合: '申 乙 壬 巳 丁 丙 寅 己 戊 亥 辛 庚',
      月德貴人: '壬 庚 丙 甲 壬 庚 丙 甲 壬 庚 丙 甲',
      月德合: '丁 乙 辛 己 丁 乙 辛 己 丁 乙 辛 己',
      天醫: '亥 子 丑 寅 卯 辰 巳 午 未 申 酉 戌',
      血刃: '午 子 丑 未 寅 申 卯 酉 辰 戌 巳 亥',
    },
  },
  {
    from: ['monthBranch'],
    columns: '申子辰 巳酉丑 寅午戌 亥卯未',
    rows: {
      德秀貴人: '甲丙戊己辛壬癸 乙庚辛 丙丁戊癸 甲乙丁壬',
    },
  },
  {
    from: ['monthBranch'],
    columns: '寅卯辰 巳午未 申酉戌 亥子丑',
    rows: {
      天赦日: '戊寅 甲午 戊申 甲子',
      四廢日: '庚申、辛酉 壬子、癸亥 甲寅、乙卯 丙午、丁巳',
      天轉日: '乙卯 丙午 辛酉 壬子',
      地轉日: '辛卯 戊午 癸酉 丙子',
      童子煞: '寅子 卯未辰 寅子 卯未辰',
    },
  },
  {
    from: ['itself'],
    columns: '*',
    rows: {
      魁罡: '庚辰、壬辰、戊戌、庚戌',
      十靈日: '甲辰、乙亥、丙辰、丁酉、戊午、庚戌、庚寅、辛亥、壬寅、癸未',
      六秀日: '丙午、丁未、戊子、戊午、己丑、己未',
      陰差陽錯: '丙子、丁丑、戊寅、辛卯、壬辰、癸巳、丙午、丁未、戊申、辛酉、壬戌、癸亥',
      十惡大敗: '甲辰、乙巳、丙申、丁亥、戊戌、己丑、庚辰、辛巳、壬申、癸亥',
      孤鸞煞: '甲寅、乙巳、丙午、丁巳、戊午、戊申、辛亥、壬子',
      八專日: '甲寅、乙卯、丁未、戊戌、己未、庚申、辛酉、癸丑',
      九醜日: '丁酉、戊子、戊午、己卯、己酉、辛卯、辛酉、壬子、壬午',
      金神: '乙丑、己巳、癸酉',
    },
  },
  {
    from: ['yearNayin'],
    columns: '木 火 土 金 水',
    rows: {
      學堂: '亥 寅 申 巳 申',
      正學堂: '己亥 丙寅 戊申 辛巳 甲申',
      詞館: '寅 巳 亥 申 亥',
      正詞館: '庚寅 乙巳 丁亥 壬申 癸亥',
      童子煞: '午卯 酉戌 辰巳 午卯 酉戌',
      天羅: '- 戌亥 - - -',
      地網: '- - 辰巳 - 辰巳',
    },
  },
  {
    from: ['yearBranch', 'dayBranch'],
    columns: '辰 巳 戌 亥',
    rows: {
      天羅地網: '巳 辰 亥 戌',
    },
  },
  {
    from: ['dayDecade', 'yearDecade'],
    columns: '甲子 甲戌 甲申 甲午 甲辰 甲寅',
    rows: {
      空亡: '戌亥 申酉 午未 辰巳 寅卯 子丑',
    },
  },
  {
    from: ['hourPillar'],
    columns: '癸丑 癸亥 丁未 己巳 戊午',
    rows: {
      拱祿: '癸亥 癸丑 丁巳 己未 戊辰',
    },
  },
];

/** 三奇貴人: three adjacent stems, in this order. It is shown on the day pillar. */
export const THREE_WONDERS: readonly string[] = ['甲戊庚', '乙丙丁', '壬癸辛'];

/** A true form takes the place of the plain form, whose row must stand above its own. */
export const TRUE_FORMS: Partial<Record<Spirit, Spirit>> = { 正學堂: '學堂', 正詞館: '詞館' };
