import { type ChartCandidate, dayMasterOf, judgementOf, roleStanding, tenGodOf } from '@/engine';
import type { Translate } from '@/i18n/instance';

import type { ExplanationBody } from './explanation';
import { elementName, marked, markedList, provisional, sentences } from './phrases';

/** The wealth and officer that an overwhelming chart still hides. */
function hiddenRivals(t: Translate, chart: ChartCandidate): string | false {
  const stems = (['wealth', 'officer'] as const).flatMap((role) =>
    roleStanding(chart, role).placements.map(({ stem }) => stem),
  );
  return (
    stems.length > 0 &&
    t('explain.reasons.structure.onlyHidden', { stems: markedList(t, [...new Set(stems)]) })
  );
}

function ruleText(t: Translate, chart: ChartCandidate): string {
  const reason = judgementOf(chart).structureReason;
  const master = dayMasterOf(chart);
  const month = marked(t, chart.pillars[1].branch);
  const slots = { master: marked(t, master), month, score: chart.score };
  switch (reason.rule) {
    case 'dominant':
      return t('explain.reasons.structure.dominant', {
        ...slots,
        branches: markedList(t, reason.set.branches),
        element: elementName(t, master),
      });
    case 'overwhelming':
      return sentences(
        t,
        t('explain.reasons.structure.overwhelming', slots),
        hiddenRivals(t, chart),
      );
    case 'transformed':
      return t('explain.reasons.structure.transformed', {
        ...slots,
        stem: marked(t, reason.stem),
        element: t(`cycle.element.${reason.element}`),
      });
    case 'following':
      return t('explain.reasons.structure.followed', {
        ...slots,
        ground: t(`explain.reasons.structure.${reason.ground}`),
        rival: t(`terms.role.${reason.rival}`),
      });
    case 'revealed':
    case 'unrevealed':
      return t(`explain.reasons.structure.${reason.rule}`, {
        ...slots,
        stem: marked(t, reason.stem),
        god: t(`terms.tenGod.${tenGodOf(master, reason.stem)}`),
      });
    default:
      return t(`explain.reasons.structure.${reason.rule}`, slots);
  }
}

export function explainStructure(t: Translate, chart: ChartCandidate): ExplanationBody {
  const { structure, following, score } = chart;
  return {
    title: t(`terms.structure.${structure}`),
    meaning: t(`explain.meanings.structure.${structure}`),
    reason: sentences(
      t,
      ruleText(t, chart),
      following &&
        t('explain.reasons.structure.following', {
          score,
          name: t(`terms.structure.${following}`),
        }),
      provisional(t, chart),
    ),
  };
}
