import { type Ages, type ChartCandidate, monthRulers, type NatalFacts } from '@/engine';
import type { Translate } from '@/i18n/instance';

import type { ExplanationBody } from './explanation';
import { assumed, listed, marked, sentences, withElement } from './phrases';

export function explainRuler(
  t: Translate,
  chart: ChartCandidate,
  facts: NatalFacts,
): ExplanationBody {
  const { ruler, otherRuler, daysSinceTerm, isApproximate } = facts;
  const month = chart.pillars[1].branch;
  const turns = monthRulers(month).map(({ stem, days }) =>
    t('explain.headings.ruler.turn', { stem: marked(t, stem), days }),
  );
  return {
    title: withElement(t, ruler),
    meaning: t('explain.headings.ruler.meaning'),
    reason: sentences(
      t,
      assumed(t, chart, 'month'),
      t('explain.headings.ruler.reason', {
        month: marked(t, month),
        turns: listed(t, turns),
        days: daysSinceTerm,
        stem: marked(t, ruler),
      }),
      otherRuler
        ? t('explain.headings.ruler.other', { stem: marked(t, otherRuler) })
        : isApproximate && t('explain.headings.sinceTerm.rough'),
    ),
  };
}

export function explainSinceTerm(
  t: Translate,
  chart: ChartCandidate,
  facts: NatalFacts,
): ExplanationBody {
  const term = t(`cycle.solarTerm.${facts.term}`);
  return {
    title: term,
    meaning: t('explain.headings.sinceTerm.meaning'),
    reason: sentences(
      t,
      assumed(t, chart, 'month'),
      t('explain.headings.sinceTerm.reason', { term, days: facts.daysSinceTerm }),
      facts.isApproximate && t('explain.headings.sinceTerm.rough'),
    ),
  };
}

export function explainAnimal(
  t: Translate,
  chart: ChartCandidate,
  facts: NatalFacts,
): ExplanationBody {
  const animal = t(`cycle.animal.${facts.animal}`);
  return {
    title: animal,
    meaning: t('explain.headings.animal.meaning'),
    reason: sentences(
      t,
      assumed(t, chart, 'year'),
      t('explain.headings.animal.reason', { branch: marked(t, chart.pillars[0].branch), animal }),
      facts.lunarAnimal !== facts.animal &&
        t('explain.headings.animal.lunar', { animal: t(`cycle.animal.${facts.lunarAnimal}`) }),
    ),
  };
}

export function explainAges(t: Translate, { actual, nominal }: Ages): ExplanationBody {
  return {
    title: t('terms.kind.ages'),
    meaning: t('explain.headings.ages.meaning'),
    reason: t('explain.headings.ages.reason', { actual, nominal }),
  };
}
