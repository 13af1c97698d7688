/** 從格: a day master too weak to stand, which goes with the largest force in the chart. */
import { polarityOf } from '../gods';
import { pointsOf, type Weights } from './strength';
import { isSupport, rootsOf, type Survey } from './survey';
import { type Following, type Rival, type Role, SCORE_LIMITS } from './terms';

export const FOLLOWING_OF: Record<Rival, Following> = {
  officer: '從官殺格',
  wealth: '從財格',
  output: '從兒格',
};

/** A tie goes to the first. */
const RIVALS: readonly Rival[] = ['officer', 'wealth', 'output'];
/** The role that spoils a following if it shows. */
const SPOILT_BY: Partial<Record<Rival, Role>> = { output: 'officer', officer: 'output' };

/** The largest of the three roles that do not support. */
export function rivalOf({ cast }: Survey, weights: Weights): Rival {
  const size = (role: Role): number => pointsOf(weights, cast.elementIn[role]);
  return RIVALS.reduce((largest, role) => (size(role) > size(largest) ? role : largest));
}

export function mayFollow({ branches, shown }: Survey, { score }: Weights): boolean {
  return (
    score < SCORE_LIMITS.possibleFollowing &&
    branches.every(({ role, harm }) => !isSupport(role) || harm === 'taken') &&
    shown.filter(isSupport).length <= 1
  );
}

/** `slightRoots` is the allowance for a yin day master, 五陰從勢. */
export type FollowingGround = 'noRoot' | 'rootsTaken' | 'slightRoots';

/** What makes a following true rather than possible, if anything does. */
export function followingGround(survey: Survey, weights: Weights): FollowingGround | null {
  if (!survey.pillars[3] || weights.score >= SCORE_LIMITS.trueFollowing) return null;
  if (!mayFollow(survey, weights)) return null;
  const rival = rivalOf(survey, weights);
  if (survey.shown.some((role) => role === SPOILT_BY[rival])) return null;

  const roots = rootsOf(survey);
  if (roots.length === 0) return 'noRoot';
  if (roots.every(({ harm }) => harm === 'taken')) return 'rootsTaken';
  const yields =
    polarityOf(survey.dayMaster) === 'yin' &&
    !survey.shown.some(isSupport) &&
    2 * pointsOf(weights, survey.cast.elementIn[rival]) >= weights.total;
  return yields ? 'slightRoots' : null;
}
