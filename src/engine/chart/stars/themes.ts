import type { Spirit } from './register';

/** Stars that mean much the same. Those that most charts have, and the frightening, are left out. */
export const STAR_THEMES = {
  resolve: ['魁罡', '羊刃'],
  reflection: ['華蓋'],
  command: ['將星', '國印貴人'],
  travel: ['驛馬'],
  provision: ['祿神', '金輿'],
  charm: ['桃花', '紅艷煞'],
  joy: ['紅鸞', '天喜'],
  solitude: ['孤辰', '寡宿', '孤鸞煞'],
  crossedWires: ['陰差陽錯'],
  letters: ['文昌貴人', '學堂', '正學堂', '詞館', '正詞館'],
  inquiry: ['太極貴人'],
  patron: ['天乙貴人'],
  kindness: ['天德貴人', '月德貴人'],
} as const satisfies Record<string, readonly Spirit[]>;

export type StarTheme = keyof typeof STAR_THEMES;
