import { type Branch, BRANCHES, type Ganzhi, ganzhiAt, placeOf, SIXTY, type Stem } from '../cycle';
import { inCycle, mod, remembered } from '../util';
import { godsOf, HIDDEN_STEMS } from './gods';
import { nayinOf } from './nayin';
import { lifeStageOf } from './stages';
import type { Spirit } from './stars/register';
import {
  type ChartCandidate,
  type Flow,
  type Four,
  type Pillar,
  PILLAR_NAMES,
  type PillarName,
} from './types';

export type Labelled<Label, T extends Ganzhi = Ganzhi> = T & { readonly label: Label };

/** The 甲 pillar that opens the ten to which this one belongs. */
export function decadeOf(pillar: Ganzhi): Ganzhi {
  const place = placeOf(pillar);
  return ganzhiAt(place - (place % 10));
}

/** The two branches that a decade's ten stems do not reach. */
function voidPairOf(pillar: Ganzhi): readonly [Branch, Branch] {
  const decade = placeOf(decadeOf(pillar));
  return [inCycle(BRANCHES, decade + 10), inCycle(BRANCHES, decade + 11)];
}

const ownFacts = remembered((place: number) => {
  const pillar = ganzhiAt(place);
  return {
    ...pillar,
    nayin: nayinOf(pillar),
    selfSeat: lifeStageOf(pillar.stem, pillar.branch),
    voidPair: voidPairOf(pillar),
  };
});

const branchesSeenBy = remembered((dayMaster: Stem) => {
  const gods = godsOf(dayMaster);
  return BRANCHES.map((branch) => ({
    hiddenStems: HIDDEN_STEMS[branch].map((stem) => ({ stem, tenGod: gods[stem] })),
    lifeStage: lifeStageOf(dayMaster, branch),
  }));
});

/** The sixty pillars with their ten gods. */
export const flowsSeenBy = remembered((dayMaster: Stem): readonly Flow[] => {
  const gods = godsOf(dayMaster);
  return SIXTY.map(({ stem, branch }) => ({
    stem,
    branch,
    tenGod: gods[stem],
    branchTenGod: gods[HIDDEN_STEMS[branch][0]],
  }));
});

export function pillarAt(
  place: number,
  dayMaster: Stem,
  spirits: Spirit[],
  isDay: boolean,
): Pillar {
  const { stem, branch, nayin, selfSeat, voidPair } = ownFacts(place);
  const { hiddenStems, lifeStage } = inCycle(branchesSeenBy(dayMaster), place);
  const tenGod = isDay ? '日主' : godsOf(dayMaster)[stem];
  return { stem, branch, tenGod, hiddenStems, spirits, nayin, lifeStage, selfSeat, voidPair };
}

/** The month of a year that has the given branch, by its number from 子. */
function monthInYear(yearPlace: number, branch: number): Ganzhi {
  return ganzhiAt(yearPlace * 12 + 2 + mod(branch - 2, 12));
}

export function extraPillarsOf(places: Four<number>): ChartCandidate['extraPillars'] {
  const [year, month, , hour] = places;
  return {
    // Nine places back is one stem and three branches on.
    胎元: ganzhiAt(month - 9),
    命宮: hour === null ? null : monthInYear(year, 29 - month - hour),
    身宮: hour === null ? null : monthInYear(year, month + hour + 1),
  };
}

export function dayMasterOf(chart: ChartCandidate): Stem {
  return chart.pillars[2].stem;
}

/** The three or four pillars that are known, each with its name. */
export function labelledPillars(chart: ChartCandidate): Labelled<PillarName, Pillar>[] {
  return PILLAR_NAMES.flatMap((label, index) => {
    const pillar = chart.pillars[index];
    return pillar ? [{ ...pillar, label }] : [];
  });
}
