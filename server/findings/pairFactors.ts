import {
  type Complement,
  dayMasterOf,
  elementOf,
  type Gift,
  shareOf,
  tenGodOf,
  isOfBranches,
} from '@/engine';
import { placeName } from '@/explain/chart/phrases';
import type { Passage } from '@/types/contract';
import { PLACEHOLDERS } from '@/types/placeholders';

import { type Pair, wordedType } from './pair';
import { citeRelation, type Mood, MOODS } from './relations';
import { say } from './voice';

const MOST_MOODS = 3;
const MOST_CITED = 2;
const MOST_GIFTS = 2;

/** 1 asks for what raises the score, and -1 for what lowers it. */
type Sign = 1 | -1;

const having =
  (sign: Sign) =>
  ({ points }: { points: number }): boolean =>
    Math.sign(points) === sign;

function whoSlots({ from, to }: Pick<Gift, 'from' | 'to'>): Record<'from' | 'to', string> {
  return { from: PLACEHOLDERS[from], to: PLACEHOLDERS[to] };
}

function dayMasters(pair: Pair): Passage {
  const { t, words } = pair.voice;
  const match = pair.comparison.dayMasters;
  const from = dayMasterOf(pair[match.from].chart);
  const to = dayMasterOf(pair[match.to].chart);
  const cited = say(words.pair.dayMasters, {
    ...whoSlots(match),
    fromStem: pair.voice.character(from),
    toStem: pair.voice.character(to),
    fromElement: pair.voice.element(elementOf(from)),
    toElement: pair.voice.element(elementOf(to)),
    fromGod: t(`terms.tenGod.${tenGodOf(to, from)}`),
    toGod: t(`terms.tenGod.${tenGodOf(from, to)}`),
  });
  return say(words.pair.bond[match.bond], { ...whoSlots(match), cited });
}

function nayin(pair: Pair): Passage {
  const { t, words } = pair.voice;
  const match = pair.comparison.nayin;
  return say(words.pair.nayin[match.bond], {
    ...whoSlots(match),
    fromNayin: t(`terms.nayin.${pair[match.from].chart.pillars[0].nayin}`),
    toNayin: t(`terms.nayin.${pair[match.to].chart.pillars[0].nayin}`),
  });
}

export function moodsOf({ comparison }: Pair, sign: Sign): Mood[] {
  return [...new Set(comparison.ties.filter(having(sign)).map(({ kind }) => MOODS[kind]))];
}

function ties({ voice, comparison }: Pair, mood: Mood): Passage {
  const words = voice.words.pair;
  const found = comparison.ties.filter(({ kind }) => MOODS[kind] === mood).slice(0, MOST_CITED);
  const cited = found.map((tie) =>
    citeRelation(voice, tie, ({ side, pillar }, character) =>
      say(words.seat, { who: PLACEHOLDERS[side], place: placeName(voice.t, pillar, character) }),
    ),
  );
  const closest = comparison.ties.find(
    (tie) => isOfBranches(tie) && tie.members.every(({ label }) => label.pillar === 'day'),
  );
  const isClose = found.some((tie) => tie === closest);
  const meaning = say(words.mood[mood], { cited: voice.list(cited) });
  return voice.sentences(isClose ? [meaning, say(words.close)] : [meaning]);
}

function complement(pair: Pair, factor: Complement): Passage {
  const { words } = pair.voice;
  return say(factor.points > 0 ? words.pair.supplies : words.pair.burdens, {
    ...whoSlots(factor),
    ...words.element[factor.element],
    element: pair.voice.element(factor.element),
    share: shareOf(pair[factor.from].chart, factor.element),
  });
}

function gifts(pair: Pair, sign: Sign): Passage[] {
  const { voice } = pair;
  const words = voice.words.pair;
  const isInnocent = wordedType(pair) !== pair.type;
  const found = pair.comparison.gifts
    .filter(having(sign))
    .filter(({ spirit }) => !isInnocent || (spirit !== '桃花' && spirit !== '紅鸞'))
    .filter((gift, index, all) => all.findIndex(({ spirit }) => spirit === gift.spirit) === index)
    .slice(0, MOST_GIFTS)
    .map((gift) =>
      say(words.gift, {
        ...whoSlots(gift),
        name: voice.t(`terms.pillar.${gift.pillar}`),
        star: voice.t(`terms.spirit.${gift.spirit}`),
        meaning: say(words.star[gift.spirit], whoSlots(gift)),
      }),
    );
  return found.length > 0 ? [voice.sentences(found)] : [];
}

/** What raises or lowers the score, worded. It can be empty. */
export function factorFindings(pair: Pair, sign: Sign): Passage[] {
  const { comparison, voice } = pair;
  const counts = having(sign);
  const complements = comparison.complements.filter(counts).map((one) => complement(pair, one));
  return [
    ...(counts(comparison.dayMasters) ? [dayMasters(pair)] : []),
    ...moodsOf(pair, sign)
      .slice(0, MOST_MOODS)
      .map((mood) => ties(pair, mood)),
    ...(complements.length > 0 ? [voice.sentences(complements)] : []),
    ...gifts(pair, sign),
    ...(counts(comparison.nayin) ? [nayin(pair)] : []),
  ];
}
