import { labelledPillars, type Spirit } from '@/engine';
import type { Passage } from '@/types/contract';

import type { Subject } from './subject';
import { say } from './voice';

/** Stars that mean much the same. Those that most charts have, and the frightening, are left out. */
const STAR_THEMES = {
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

/** One finding for all these themes, or none if the chart has none of their stars. */
export function starFindings(
  { voice, chart }: Subject,
  ...themes: (keyof typeof STAR_THEMES)[]
): Passage[] {
  const pillars = labelledPillars(chart);
  const found = themes.flatMap((theme) => {
    const stars = STAR_THEMES[theme].flatMap((spirit: Spirit) => {
      const holders = pillars.filter(({ spirits }) => spirits.includes(spirit));
      if (holders.length === 0) return [];
      return say(voice.words.cite.star, {
        star: voice.t(`terms.spirit.${spirit}`),
        pillars: voice.pillars(holders.map(({ label }) => label)),
      });
    });
    return stars.length > 0 ? say(voice.words.stars[theme], { stars: voice.list(stars) }) : [];
  });
  return found.length > 0 ? [voice.sentences(found)] : [];
}
