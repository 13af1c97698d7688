import {
  type ChartCandidate,
  dayMasterOf,
  type Element,
  elementCounts,
  favourOf,
  judgementOf,
  roleOf,
  shareOf,
} from '@/engine';
import type { Translate } from '@/i18n/instance';

import type { ExplanationBody } from './explanation';
import { marked, provisional, sentences } from './phrases';

function favourText(t: Translate, chart: ChartCandidate, element: Element): string {
  const judgement = judgementOf(chart);
  const favour = judgement.doubt ? 'doubtful' : favourOf(judgement, element);
  return t(`explain.judgement.standing.${favour}`, { element: t(`cycle.element.${element}`) });
}

export function explainElement(
  t: Translate,
  chart: ChartCandidate,
  element: Element,
): ExplanationBody {
  const role = roleOf(chart, element);
  const title = t(`cycle.element.${element}`);
  const share = t('explain.judgement.standing.share', {
    master: marked(t, dayMasterOf(chart)),
    element: title,
    role: t(`terms.role.${role}`),
    number: elementCounts(chart).counts[element],
    share: shareOf(chart, element),
  });
  return {
    title,
    meaning: sentences(
      t,
      t(`explain.judgement.element.${element}`),
      t(`explain.judgement.role.${role}`),
    ),
    reason: sentences(t, share, favourText(t, chart, element), provisional(t, chart)),
  };
}

export function explainCustom(
  t: Translate,
  chart: ChartCandidate,
  element: Element,
): ExplanationBody {
  const title = t(`cycle.element.${element}`);
  const customs = t('explain.judgement.custom', {
    element: title,
    colours: t(`terms.custom.${element}.colours`),
    direction: t(`terms.custom.${element}.direction`),
    trades: t(`terms.custom.${element}.trades`),
  });
  return {
    title,
    meaning: t('explain.judgement.about.custom'),
    reason: sentences(t, customs, favourText(t, chart, element), provisional(t, chart)),
  };
}

/** A sentence for each missing element, and what `more` adds to it. */
function lacks(t: Translate, chart: ChartCandidate, more?: (element: Element) => string): string[] {
  return elementCounts(chart).missing.map(({ element, isHidden }) => {
    const slots = { element: t(`cycle.element.${element}`) };
    const lack = t(`explain.judgement.missing.${isHidden ? 'hidden' : 'absent'}`, slots);
    return sentences(t, lack, more?.(element));
  });
}

/** What is missing, and that missing does not mean needed. */
export function missingText(t: Translate, chart: ChartCandidate): string {
  const each = lacks(t, chart);
  return sentences(
    t,
    ...each,
    t(`explain.judgement.missing.${each.length > 0 ? 'notNeeded' : 'none'}`),
  );
}

export function explainMissing(t: Translate, chart: ChartCandidate): ExplanationBody {
  const each = lacks(t, chart, (element) => favourText(t, chart, element));
  return {
    title: t('terms.kind.missing'),
    meaning: t('explain.judgement.about.missing'),
    reason:
      each.length > 0
        ? sentences(t, ...each, provisional(t, chart))
        : t('explain.judgement.missing.none'),
  };
}
