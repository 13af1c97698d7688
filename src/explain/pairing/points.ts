import {
  type Branch,
  type ChartCandidate,
  type Comparison,
  dayMasterOf,
  type Element,
  nayinElement,
  PILLAR_NAMES,
  type Side,
  SIDES,
  type Stem,
} from '@/engine';
import type { Translate } from '@/i18n/instance';
import { fillNames, PLACEHOLDERS } from '@/types/placeholders';

export interface ComparedPair extends Record<Side, { chart: ChartCandidate }> {
  comparison: Comparison;
  names: Record<Side, string>;
}

export interface ScorePoint {
  /** The characters, or the element, that it comes from. */
  sign: readonly (Stem | Branch)[] | Element;
  text: string;
  points: number;
}

const way = ({ from, to }: { from: Side; to: Side }): { from: string; to: string } => ({
  from: PLACEHOLDERS[from],
  to: PLACEHOLDERS[to],
});

function seatsText(t: Translate, { members }: Comparison['ties'][number]): string {
  const [pillar, ...others] = new Set(members.map(({ label }) => label.pillar));
  if (pillar && others.length === 0)
    return t('pairing.point.both', { pillar: t(`pairing.point.pillar.${pillar}`) });

  return SIDES.flatMap((side) =>
    PILLAR_NAMES.filter((name) =>
      members.some(({ label }) => label.side === side && label.pillar === name),
    ).map((name) =>
      t('pairing.point.seat', {
        who: PLACEHOLDERS[side],
        pillar: t(`pairing.point.pillar.${name}`),
      }),
    ),
  ).join(t('pairing.point.and'));
}

/** Everything that moves a pair's score from its base, the weightiest first. */
export function scorePoints(t: Translate, pair: ComparedPair): ScorePoint[] {
  const { dayMasters, nayin, ties, complements, gifts } = pair.comparison;
  const yearNayin = (side: Side) => pair[side].chart.pillars[0].nayin;

  const all: ScorePoint[] = [
    {
      sign: [dayMasters.from, dayMasters.to].map((side) => dayMasterOf(pair[side].chart)),
      text: t(`pairing.point.dayMasters.${dayMasters.bond}`, way(dayMasters)),
      points: dayMasters.points,
    },
    ...ties.map((tie) => ({
      sign: tie.members.map(({ character }) => character),
      text: `${t(`terms.relation.${tie.kind}`)} · ${seatsText(t, tie)}`,
      points: tie.points,
    })),
    ...complements.map(({ element, points, ...sides }) => ({
      sign: element,
      text: t(points > 0 ? 'pairing.point.supplies' : 'pairing.point.burdens', way(sides)),
      points,
    })),
    ...gifts.map(({ spirit, pillar, points, ...sides }) => ({
      sign: [pair[sides.from].chart.pillars[pillar === 'day' ? 2 : 0].branch],
      text: t('pairing.point.gift', {
        ...way(sides),
        pillar: t(`pairing.point.pillar.${pillar}`),
        spirit: t(`terms.spirit.${spirit}`),
      }),
      points,
    })),
    {
      sign: nayinElement(yearNayin(nayin.from)),
      text: t(`pairing.point.nayin.${nayin.bond}`, {
        from: t(`terms.nayin.${yearNayin(nayin.from)}`),
        to: t(`terms.nayin.${yearNayin(nayin.to)}`),
      }),
      points: nayin.points,
    },
  ];
  return all
    .map((point) => ({ ...point, text: fillNames(point.text, pair.names) }))
    .sort((x, y) => Math.abs(y.points) - Math.abs(x.points));
}
