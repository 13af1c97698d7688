import { PILLAR_NAMES, type Relation } from '@/engine';

import { spelled } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';
import type { ExplanationBody } from './explanation';
import { listed, marked, placeName, sentences } from './phrases';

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

export function explainRelation(t: Translate, relation: Relation): ExplanationBody {
  const { kind, element } = relation;
  const members = relation.members.map(({ label, character }) =>
    t('explain.reasons.phrase.placed', {
      place: placeName(t, label, character),
      character: marked(t, character),
    }),
  );
  return {
    title: relationName(t, relation),
    meaning: t(`explain.meanings.relation.${kind}`),
    reason: sentences(
      t,
      t('explain.reasons.relation.reason', {
        members: listed(t, members),
        kind: t(`terms.relation.${kind}`),
      }),
      element && t('explain.reasons.relation.nominal', { element: t(`cycle.element.${element}`) }),
    ),
  };
}
