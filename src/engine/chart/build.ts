import { type Ganzhi, ganzhiAt } from '../cycle';
import { likelierSide, termEdgeOf } from './edge';
import { verdictsOn } from './judgement/judge';
import { luckDirection, luckOf, luckPeriodsOf } from './luck';
import { type Moment, momentOf } from './moment';
import { type EdgeNote, notesOf } from './notes';
import { extraPillarsOf, pillarsAt } from './pillars';
import { placingOf } from './placing';
import { starsOn } from './stars/place';
import type { Birth, Chart, ChartCandidate, Four, TermSide } from './types';

/** Raise it whenever a birth would give another chart, so that stored charts are rebuilt. */
export const CHART_RULES_VERSION = 2;

function chartOn(side: TermSide, birth: Birth, moment: Moment, edge?: EdgeNote): ChartCandidate {
  const placing = placingOf(moment, side, birth.lateZi);
  const { places } = placing;
  const direction = luckDirection(birth.gender, places[0]);
  const pillars = pillarsAt(places, starsOn(places, direction));
  const luck = luckOf(moment, placing.jie, direction);
  return {
    rulesVersion: CHART_RULES_VERSION,
    pillars,
    extraPillars: extraPillarsOf(places),
    luck,
    luckPeriods: luckPeriodsOf(luck, places[1], pillars[2].stem),
    ...verdictsOn(pillars),
    notes: notesOf(moment, placing, edge),
  };
}

/** The side of its 節 that a chart takes, and then its alternative's. */
function sidesOnEdge(birth: Birth, likelier: TermSide): [TermSide, TermSide?] {
  return birth.termSide ? [birth.termSide] : [likelier, likelier === 'after' ? 'before' : 'after'];
}

/** Throws an `EngineError` for a birth that is impossible or out of range. */
export function buildChart(birth: Birth): Chart {
  const moment = momentOf(birth);
  const edge = termEdgeOf(moment);
  const likelier = likelierSide(moment);
  if (!edge) return chartOn(likelier, birth, moment);

  const kind = birth.termSide ? 'termChosen' : 'termUncertain';
  const candidate = (side: TermSide): ChartCandidate =>
    chartOn(side, birth, moment, { kind, ...edge, side, isLikelier: side === likelier });
  const [side, other] = sidesOnEdge(birth, likelier);
  return other ? { ...candidate(side), alternative: candidate(other) } : candidate(side);
}

/** A chart's bare pillars, and then its alternative's, without building either. */
export function pillarsOfBirth(birth: Birth): [Four<Ganzhi>, Four<Ganzhi>?] {
  const moment = momentOf(birth);
  const likelier = likelierSide(moment);
  const [side, other] = termEdgeOf(moment) ? sidesOnEdge(birth, likelier) : [likelier];
  function pillarsOn(taken: TermSide): Four<Ganzhi> {
    const [year, month, day, hour] = placingOf(moment, taken, birth.lateZi).places;
    return [ganzhiAt(year), ganzhiAt(month), ganzhiAt(day), hour === null ? null : ganzhiAt(hour)];
  }
  return [pillarsOn(side), other && pillarsOn(other)];
}
