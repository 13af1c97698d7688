import { type ChartCandidate, judgementOf, PILLAR_NAMES, type Relation } from '@/engine';

import { spelled } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';
import type { ExplanationBody } from './explanation';
import { listed, placed, sentences } from './phrases';

/** 巳亥相沖, whatever the pillars are labelled by. */
export function relationName(t: Translate, { kind, members, element }: Relation<unknown>): string {
  return t(`explain.reasons.relationName.${kind}`, {
    set: spelled(t, ...members.map(({ character }) => character)),
    element: element ? t(`cycle.element.${element}`) : '',
  });
}

export function relationPillars(t: Translate, { members }: Relation): string {
  const names = PILLAR_NAMES.filter((name) => members.some(({ label }) => label === name));
  return listed(
    t,
    names.map((name) => t(`terms.pillar.${name}`)),
  );
}

/** What a natal relation does to the strength. */
function bearing(t: Translate, chart: ChartCandidate, relation: Relation): string | false {
  const { kind, element, members } = relation;
  const corrections = judgementOf(chart).working?.corrections ?? [];
  if (element) {
    const isCounted = corrections.some((one) => one.kind === 'set' && one.set.kind === kind);
    return t(`explain.reasons.relation.${isCounted ? 'counted' : 'nominal'}`, {
      element: t(`cycle.element.${element}`),
    });
  }
  const halved = corrections
    .flatMap((one) => (one.kind === 'clash' && kind === '六沖' ? one.branches : []))
    .filter(({ pillar }) => members.some(({ label }) => label === pillar))
    .map(({ pillar, branch }) => placed(t, pillar, branch));
  return halved.length > 0 && t('explain.reasons.relation.halved', { members: listed(t, halved) });
}

export function explainRelation(
  t: Translate,
  chart: ChartCandidate,
  relation: Relation,
): ExplanationBody {
  const { kind } = relation;
  const members = relation.members.map(({ label, character }) => placed(t, label, character));
  return {
    title: relationName(t, relation),
    meaning: t(`explain.meanings.relation.${kind}`),
    reason: sentences(
      t,
      t('explain.reasons.relation.reason', {
        members: listed(t, members),
        kind: t(`terms.relation.${kind}`),
      }),
      bearing(t, chart, relation),
    ),
  };
}
