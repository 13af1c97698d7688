import { dayNumberOf } from '../calendar';
import { moonOfDay, newMoonDay } from '../calendar/adapter';
import { lunarOfDay } from '../calendar/lunar';
import { monthPlaceOfJie, yearOfJie } from '../calendar/terms';
import { dayPlace, ganzhiAt, yearPlace } from '../cycle';
import { likelierSide, termEdgeOf } from './edge';
import { luckDirection, luckOf, luckPeriodsOf } from './luck';
import { type Moment, momentOf } from './moment';
import { extraPillarsOf, pillarsAt } from './pillars';
import { starsOn } from './stars/place';
import { elementShares, strengthOf, weigh } from './strength';
import { findFollowing, findStructure } from './structure';
import type { Birth, Chart, ChartCandidate, ChartNote, Four, TermSide } from './types';

/** Raise it whenever a birth would give another chart, so that stored charts are rebuilt. */
export const CHART_RULES_VERSION = 1;

/** In the supported range, a lunar year begins from 21 January to 20 February. */
const NEW_YEAR_SPAN = { january: 21, february: 20 };

/** 時辰 since 23:00 on the eve of the birth date. Twelve make a day, so the day turns at 23:00. */
function doubleHoursOf({ timing }: Moment): number | null {
  return timing.localMinutes === null ? null : Math.floor((timing.localMinutes + 60) / 120);
}

function placesAt(moment: Moment, jie: number): Four<number> {
  const hours = doubleHoursOf(moment);
  const day = dayPlace(moment.dayNumber + Math.floor((hours ?? 0) / 12));
  const hour = hours === null ? null : (day * 12 + ((hours + 12) % 12)) % 60;
  return [yearPlace(yearOfJie(jie)), monthPlaceOfJie(jie), day, hour];
}

function isBeforeNewYear({ date, dayNumber }: Moment): boolean {
  if (date.month !== 2 || date.day >= NEW_YEAR_SPAN.february) return false;
  // Numbering the months costs more than a whole chart, and only a new moon on the span's first
  // day can be either month 12 or month 1.
  const early = dayNumberOf(date.year, 1, NEW_YEAR_SPAN.january) - newMoonDay(moonOfDay(dayNumber));
  return early === 0 ? lunarOfDay(dayNumber, date.year).lunarYear < date.year : early > 0;
}

function notesOf(moment: Moment, jie: number, places: Four<number>): ChartNote[] {
  const notes: ChartNote[] = moment.timing.notes.slice();
  if (yearOfJie(jie) < moment.date.year) {
    notes.unshift({ kind: 'beforeSpring', pillar: ganzhiAt(places[0]) });
  } else if (isBeforeNewYear(moment)) {
    notes.unshift({ kind: 'afterSpring', pillar: ganzhiAt(places[0]) });
  }
  const hours = doubleHoursOf(moment) ?? 0;
  if (hours < 0 || hours >= 12) {
    notes.push({ kind: hours < 0 ? 'previousDay' : 'lateNight', pillar: ganzhiAt(places[2]) });
  }
  return notes;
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
