import type { Spirit } from '@/engine';
import { pillarsWith } from '@/explain/readings';

import type { Subject } from './subject';
import { say, type Sentence } from './voice';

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

/** A sentence for each of these themes that the chart has a star of. */
export function starFindings(
  { voice, chart }: Subject,
  themes: (keyof typeof STAR_THEMES)[],
  lean?: Sentence['lean'],
): Sentence[] {
  return themes.flatMap((theme) => {
    const held = STAR_THEMES[theme].flatMap((spirit: Spirit) => {
      const pillars = pillarsWith(chart, { kind: 'spirit', name: spirit });
      return pillars[0] ? { spirit, pillars, pillar: pillars[0] } : [];
    });
    if (held.length === 0) return [];
    const stars = held.map(({ spirit, pillars }) =>
      say(voice.words.cite.star, {
        star: voice.t(`terms.spirit.${spirit}`),
        pillars: voice.pillars(pillars),
      }),
    );
    return {
      ...say(voice.words.stars[theme], { stars: voice.list(stars) }),
      lean,
      grounds: held.map(({ spirit, pillar }) => ({ kind: 'spirit', spirit, pillar })),
    };
  });
}
