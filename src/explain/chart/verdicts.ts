import {
  type ChartCandidate,
  dayMasterOf,
  elementOf,
  judgementOf,
  labelledPillars,
  seasonStateOf,
  tenGodOf,
} from '@/engine';

import { spelled } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';
import type { ExplanationBody } from './explanation';
import { elementName, listed, marked, placeName, sentences, withElement } from './phrases';

/** One line on why the day master is strong, weak or balanced. It is plain text, with no marks. */
export function strengthReason(t: Translate, chart: ChartCandidate): string {
  const master = dayMasterOf(chart);
  const own = elementOf(master);
  const month = chart.pillars[1].branch;
  const roots = labelledPillars(chart)
    .filter(({ hiddenStems }) => hiddenStems.some(({ stem }) => elementOf(stem) === own))
    .map(({ label, branch }) => placeName(t, label, branch));
  return t('explain.reasons.strength.line', {
    master: withElement(t, master),
    month: spelled(t, month),
    state: t(`explain.reasons.state.${seasonStateOf(own, month)}`),
    roots: roots.length
      ? t('explain.reasons.strength.roots', { places: listed(t, roots) })
      : t('explain.reasons.strength.noRoots'),
    score: chart.score,
    verdict: t(`terms.strength.${chart.dayMasterStrength}`),
  });
}

function ruleText(t: Translate, chart: ChartCandidate): string {
  const finding = judgementOf(chart).structureReason;
  const master = dayMasterOf(chart);
  const slots = { master: marked(t, master), month: marked(t, chart.pillars[1].branch) };
  switch (finding.rule) {
    case 'dominant':
      return t('explain.reasons.structure.dominant', {
        ...slots,
        branches: listed(
          t,
          finding.set.branches.map((branch) => marked(t, branch)),
        ),
        element: elementName(t, master),
      });
    case 'transformed':
      return t('explain.reasons.structure.transformed', {
        ...slots,
        stem: marked(t, finding.stem),
        element: t(`cycle.element.${finding.element}`),
      });
    case 'revealed':
    case 'unrevealed':
      return t(`explain.reasons.structure.${finding.rule}`, {
        ...slots,
        stem: marked(t, finding.stem),
        god: t(`terms.tenGod.${tenGodOf(master, finding.stem)}`),
      });
    case 'following':
      return t('explain.reasons.structure.followed', { ...slots, score: chart.score });
    default:
      return t(`explain.reasons.structure.${finding.rule}`, { ...slots, score: chart.score });
  }
}

export function explainStructure(t: Translate, chart: ChartCandidate): ExplanationBody {
  const { structure, following, isProvisional } = chart;
  return {
    title: t(`terms.structure.${structure}`),
    meaning: t(`explain.meanings.structure.${structure}`),
    reason: sentences(
      t,
      ruleText(t, chart),
      following &&
        t('explain.reasons.structure.following', { name: t(`terms.structure.${following}`) }),
      isProvisional && t('explain.reasons.structure.provisional'),
    ),
  };
}
