import {
  type ChartCandidate,
  type Correction,
  dayMasterOf,
  judgementOf,
  type Root,
  SCORE_LIMITS,
} from '@/engine';
import { spelled } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';

import type { ExplanationBody } from './explanation';
import {
  elementName,
  listed,
  marked,
  placeName,
  provisional,
  sentences,
  withElement,
} from './phrases';

const ROOT_STATES = ['main', 'slight', 'clashed', 'taken'] as const;

function rootsClause(t: Translate, roots: readonly Root[]): string {
  const clauses = ROOT_STATES.flatMap((state) => {
    const places = roots
      .filter(({ grade, harm }) => (harm ?? grade) === state)
      .map(({ pillar, branch }) => placeName(t, pillar, branch));
    if (places.length === 0) return [];
    return t(`explain.judgement.roots.${state}`, { places: listed(t, places) });
  });
  return clauses.join(t('explain.judgement.roots.clause')) || t('explain.judgement.roots.none');
}

export function rootsText(t: Translate, chart: ChartCandidate): string {
  return t('explain.judgement.roots.line', {
    master: withElement(t, dayMasterOf(chart)),
    roots: rootsClause(t, judgementOf(chart).roots),
  });
}

/** One line on why the day master is strong, weak or balanced. */
export function strengthReason(t: Translate, chart: ChartCandidate): string {
  const { season, roots, score, strength } = judgementOf(chart);
  return t('explain.reasons.strength.line', {
    master: withElement(t, dayMasterOf(chart)),
    month: spelled(t, chart.pillars[1].branch),
    state: t(`explain.reasons.state.${season}`),
    roots: rootsClause(t, roots),
    score,
    verdict: t(`terms.strength.${strength}`),
  });
}

function correctionText(t: Translate, correction: Correction): string {
  const each = correction.branches.map(({ pillar, branch }) =>
    t('explain.reasons.phrase.seated', {
      place: placeName(t, pillar, branch),
      character: spelled(t, branch),
    }),
  );
  const branches = listed(t, each);
  if (correction.kind !== 'set')
    return t(`explain.judgement.working.${correction.kind}`, { branches });
  return t('explain.judgement.working.set', {
    branches,
    kind: t(`terms.relation.${correction.set.kind}`),
    element: t(`cycle.element.${correction.set.element}`),
  });
}

/** How the score is reached, a step at a time. */
export function strengthWorking(t: Translate, chart: ChartCandidate): string[] {
  const { working, score } = judgementOf(chart);
  const bands = t('explain.judgement.working.bands', { ...SCORE_LIMITS });
  if (!working) return [bands];
  const rounded = (points: number): number => Math.round(points * 100) / 100;
  return [
    t('explain.judgement.working.points'),
    ...working.corrections.map((correction) => correctionText(t, correction)),
    t('explain.judgement.working.sum', {
      total: rounded(working.total),
      support: rounded(working.support),
      root: rounded(working.root),
      score,
    }),
    bands,
  ];
}

export function explainStrength(t: Translate, chart: ChartCandidate): ExplanationBody {
  return {
    title: t(`terms.strength.${chart.dayMasterStrength}`),
    meaning: t('explain.judgement.about.strength'),
    reason: [strengthReason(t, chart), ...strengthWorking(t, chart), provisional(t, chart)]
      .filter(Boolean)
      .join('\n\n'),
  };
}

export function explainRoots(t: Translate, chart: ChartCandidate): ExplanationBody {
  const master = dayMasterOf(chart);
  const each = judgementOf(chart).roots.flatMap(({ pillar, branch, stem, grade, harm }) => [
    t(`explain.judgement.root.${grade}`, {
      place: placeName(t, pillar, branch),
      branch: marked(t, branch),
      stem: marked(t, stem),
    }),
    harm && t(`explain.judgement.root.${harm}`),
  ]);
  const none =
    each.length === 0 &&
    t('explain.judgement.root.none', {
      master: marked(t, master),
      element: elementName(t, master),
    });
  return {
    title: t('terms.kind.roots'),
    meaning: t('explain.judgement.about.roots'),
    reason: sentences(t, ...each, none, provisional(t, chart)),
  };
}
