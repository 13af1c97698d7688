/** Why each stem and branch is what it is, and the three pillars that follow from them. */
import {
  BRANCHES,
  type ChartCandidate,
  clockText,
  type ExtraPillar,
  type Ganzhi,
  ganzhiAt,
  inCycle,
  mod,
  type PillarName,
  placeOf,
  SOLAR_TERMS,
} from '@/engine';

import { ganzhiName } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';
import { marked, placeName } from './phrases';

export function stemOrigin(
  t: Translate,
  chart: ChartCandidate,
  name: PillarName,
  pillar: Ganzhi,
): string {
  if (name === 'year' || name === 'day') return cycleOrigin(t, name, pillar, 'stem');
  const [year, , day] = chart.pillars;
  const isMonth = name === 'month';
  const sinceFirst = mod(
    BRANCHES.indexOf(pillar.branch) - BRANCHES.indexOf(isMonth ? '寅' : '子'),
    12,
  );
  return t(`explain.reasons.origin.${name}Stem`, {
    leader: marked(t, isMonth ? year.stem : day.stem),
    first: ganzhiName(t, ganzhiAt(placeOf(pillar) - sinceFirst)),
    pillar: ganzhiName(t, pillar),
    character: marked(t, pillar.stem),
  });
}

export function branchOrigin(t: Translate, name: PillarName, pillar: Ganzhi): string {
  if (name === 'year' || name === 'day') return cycleOrigin(t, name, pillar, 'branch');
  const character = marked(t, pillar.branch);
  const index = BRANCHES.indexOf(pillar.branch);
  if (name === 'hour') {
    const [from, to] = [clockText(index * 120 - 60), clockText(index * 120 + 59)];
    return t('explain.reasons.origin.hourBranch', { from, to, character });
  }
  // 小寒, the first term, opens the 丑 month.
  const jie = (month: number): string =>
    t(`cycle.solarTerm.${inCycle(SOLAR_TERMS, 2 * month - 2)}`);
  return t('explain.reasons.origin.monthBranch', {
    opens: jie(index),
    closes: jie(index + 1),
    character,
  });
}

function cycleOrigin(
  t: Translate,
  name: 'year' | 'day',
  pillar: Ganzhi,
  part: keyof Ganzhi,
): string {
  return t(`explain.reasons.origin.${name}`, {
    pillar: ganzhiName(t, pillar),
    place: placeName(t, name, pillar[part]),
    character: marked(t, pillar[part]),
  });
}

/** Undefined for a palace when the hour is unknown. */
export function extraPillarOrigin(
  t: Translate,
  chart: ChartCandidate,
  name: ExtraPillar,
): string | undefined {
  const [year, month, , hour] = chart.pillars;
  const extra = chart.extraPillars[name];
  if (!extra) return undefined;
  const shared = { month: marked(t, month.branch), pillar: ganzhiName(t, extra) };
  if (name === '胎元' || !hour) {
    return t('explain.reasons.pillar.胎元', { ...shared, stem: marked(t, month.stem) });
  }
  return t('explain.reasons.pillar.palace', {
    ...shared,
    name: t(`terms.extraPillar.${name}`),
    hour: marked(t, hour.branch),
    branch: marked(t, extra.branch),
    stem: marked(t, year.stem),
  });
}
