import type { Element } from '../cycle';

/** In the order of their numbers, 1 to 8. */
export const TRIGRAM_NAMES = ['乾', '兌', '離', '震', '巽', '坎', '艮', '坤'] as const;

export type Trigram = (typeof TRIGRAM_NAMES)[number];

/** Lines are bottom first, and 1 is yang. */
export const TRIGRAMS: Record<Trigram, { element: Element; lines: string }> = {
  乾: { element: '金', lines: '111' },
  兌: { element: '金', lines: '110' },
  離: { element: '火', lines: '101' },
  震: { element: '木', lines: '100' },
  巽: { element: '木', lines: '011' },
  坎: { element: '水', lines: '010' },
  艮: { element: '土', lines: '001' },
  坤: { element: '土', lines: '000' },
};

/** In the order of the Book of Changes. */
// prettier-ignore
export const HEXAGRAM_NAMES = [
  '乾', '坤', '屯', '蒙', '需', '訟', '師', '比', '小畜', '履', '泰', '否', '同人', '大有', '謙', '豫',
  '隨', '蠱', '臨', '觀', '噬嗑', '賁', '剝', '復', '無妄', '大畜', '頤', '大過', '坎', '離', '咸', '恆',
  '遯', '大壯', '晉', '明夷', '家人', '睽', '蹇', '解', '損', '益', '夬', '姤', '萃', '升', '困', '井',
  '革', '鼎', '震', '艮', '漸', '歸妹', '豐', '旅', '巽', '兌', '渙', '節', '中孚', '小過', '既濟', '未濟',
] as const;

export type HexagramName = (typeof HEXAGRAM_NAMES)[number];

/** By lower trigram, then upper. */
// prettier-ignore
export const HEXAGRAM_OF: Record<Trigram, Record<Trigram, HexagramName>> = {
  乾: { 乾: '乾', 兌: '夬', 離: '大有', 震: '大壯', 巽: '小畜', 坎: '需', 艮: '大畜', 坤: '泰' },
  兌: { 乾: '履', 兌: '兌', 離: '睽', 震: '歸妹', 巽: '中孚', 坎: '節', 艮: '損', 坤: '臨' },
  離: { 乾: '同人', 兌: '革', 離: '離', 震: '豐', 巽: '家人', 坎: '既濟', 艮: '賁', 坤: '明夷' },
  震: { 乾: '無妄', 兌: '隨', 離: '噬嗑', 震: '震', 巽: '益', 坎: '屯', 艮: '頤', 坤: '復' },
  巽: { 乾: '姤', 兌: '大過', 離: '鼎', 震: '恆', 巽: '巽', 坎: '井', 艮: '蠱', 坤: '升' },
  坎: { 乾: '訟', 兌: '困', 離: '未濟', 震: '解', 巽: '渙', 坎: '坎', 艮: '蒙', 坤: '師' },
  艮: { 乾: '遯', 兌: '咸', 離: '旅', 震: '小過', 巽: '漸', 坎: '蹇', 艮: '艮', 坤: '謙' },
  坤: { 乾: '否', 兌: '萃', 離: '晉', 震: '豫', 巽: '觀', 坎: '比', 艮: '剝', 坤: '坤' },
};
