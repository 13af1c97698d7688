import { type ChartCandidate, dayMasterOf, ELEMENT_KEYS, structureReason } from '../chart';
import { type Element, elementOf, elementOn, ELEMENTS, elementSteps } from '../cycle';
import { inCycle } from '../util';

/** What an element is to the day master, in feeding order: 比劫, 食傷, 財, 官殺, 印. */
const ROLES = ['peer', 'output', 'wealth', 'officer', 'resource'] as const;

export type Role = (typeof ROLES)[number];
export type Favour = 'favourable' | 'neutral' | 'unfavourable';

/** 喜忌: the elements that help a chart and those that burden it, the most important first. */
export interface Balance {
  readonly method: 'follow' | 'transform' | 'drain' | 'support' | 'season' | 'fill';
  readonly favourable: readonly [Element, ...Element[]];
  readonly unfavourable: readonly Element[];
}

/** 調候: a winter chart wants warmth and a summer chart wants water. */
// prettier-ignore
const SEASON_WANTS: Record<string, Element | undefined> = {
  亥: '火', 子: '火', 丑: '火', 巳: '水', 午: '水', 未: '水',
};

const ownElement = (chart: ChartCandidate): Element => elementOf(dayMasterOf(chart));

export function elementInRole(chart: ChartCandidate, role: Role): Element {
  return elementOn(ownElement(chart), ROLES.indexOf(role));
}

export function roleOf(chart: ChartCandidate, element: Element): Role {
  return inCycle(ROLES, elementSteps(ownElement(chart), element));
}

/** Per cent. */
export function shareOf(chart: ChartCandidate, element: Element): number {
  return chart.elementStrength[ELEMENT_KEYS[element]];
}

export function elementsByShare(chart: ChartCandidate): { most: Element; least: Element } {
  const ranked = [...ELEMENTS].sort((x, y) => shareOf(chart, y) - shareOf(chart, x));
  return { most: inCycle(ranked, 0), least: inCycle(ranked, -1) };
}

export function balanceOf(chart: ChartCandidate): Balance {
  const of = (role: Role): Element => elementInRole(chart, role);
  const by = (method: Balance['method'], [first, ...rest]: [Role, ...Role[]], against: Role[]) =>
    ({ method, favourable: [of(first), ...rest.map(of)], unfavourable: against.map(of) }) as const;

  const reason = structureReason(chart);
  if (reason.rule === 'dominant' || reason.rule === 'overwhelming') {
    return by('follow', ['peer', 'resource'], ['officer', 'wealth']);
  }
  if (reason.rule === 'transformed') {
    const on = (steps: number): Element => elementOn(reason.element, steps);
    return { method: 'transform', favourable: [on(0), on(-1)], unfavourable: [on(-2)] };
  }
  if (chart.dayMasterStrength === 'weak') {
    return by('support', ['resource', 'peer'], ['officer', 'wealth', 'output']);
  }
  if (chart.dayMasterStrength === 'strong') {
    // The officer feeds the resource, so it is no relief where the resource is the excess.
    return shareOf(chart, of('resource')) > shareOf(chart, of('peer'))
      ? by('drain', ['wealth', 'output'], ['resource', 'peer'])
      : by('drain', ['officer', 'output', 'wealth'], ['peer', 'resource']);
  }
  const { most, least } = elementsByShare(chart);
  const wanted = SEASON_WANTS[chart.pillars[1].branch];
  return wanted && wanted !== most
    ? { method: 'season', favourable: [wanted], unfavourable: [most] }
    : { method: 'fill', favourable: [least], unfavourable: [most] };
}

export function favourOf({ favourable, unfavourable }: Balance, element: Element): Favour {
  if (favourable.includes(element)) return 'favourable';
  return unfavourable.includes(element) ? 'unfavourable' : 'neutral';
}
