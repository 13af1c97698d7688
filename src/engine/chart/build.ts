import { monthPlaceOfJie, yearOfJie } from '../calendar/terms';
import { dayPlace, yearPlace } from '../cycle';
import { likelierSide, termEdgeOf } from './edge';
import { luckDirection, luckOf, luckPeriodsOf } from './luck';
import { doubleHoursOf, type Moment, momentOf } from './moment';
import { notesOf } from './notes';
import { extraPillarsOf, pillarsAt } from './pillars';
import { starsOn } from './stars/place';
import { elementShares, strengthOf, weigh } from './strength';
import { findFollowing, findStructure } from './structure';
import type { Birth, Chart, ChartCandidate, ChartNote, Four, TermSide } from './types';

/** Raise it whenever a birth would give another chart, so that stored charts are rebuilt. */
export const CHART_RULES_VERSION = 1;

function placesAt(moment: Moment, jie: number): Four<number> {
  const hours = doubleHoursOf(moment);
  const day = dayPlace(moment.dayNumber + Math.floor((hours ?? 0) / 12));
  const hour = hours === null ? null : (day * 12 + ((hours + 12) % 12)) % 60;
  return [yearPlace(yearOfJie(jie)), monthPlaceOfJie(jie), day, hour];
}

function chartOn(side: TermSide, birth: Birth, moment: Moment, edge?: ChartNote): ChartCandidate {
  const jie = moment.nearestJie - (side === 'before' ? 2 : 0);
  const places = placesAt(moment, jie);
  const direction = luckDirection(birth.gender, places[0]);
  const pillars = pillarsAt(places, starsOn(places, direction));
  const luck = luckOf(moment, jie, direction);
  const weighing = weigh(places);
  const notes = notesOf(moment, jie, places);
  if (edge) notes.unshift(edge);
  return {
    rulesVersion: CHART_RULES_VERSION,
    pillars,
    extraPillars: extraPillarsOf(places),
    luck,
    luckPeriods: luckPeriodsOf(luck, places[1], pillars[2].stem),
    elementStrength: elementShares(weighing),
    score: Math.round(weighing.score * 10) / 10,
    dayMasterStrength: strengthOf(weighing.score),
    isProvisional: places[3] === null,
    structure: findStructure(pillars, weighing).structure,
    following: findFollowing(pillars, weighing),
    notes,
  };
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
  if (birth.termSide) return candidate(birth.termSide);
  return {
    ...candidate(likelier),
    alternative: candidate(likelier === 'after' ? 'before' : 'after'),
  };
}
