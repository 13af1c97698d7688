import {
  type ChartCandidate,
  dayMasterOf,
  decadeOf,
  type ExtraPillar,
  FIRST_STAGE_AT,
  ganzhiAt,
  ganzhiText,
  type Pillar,
  PILLAR_NAMES,
  type PillarName,
  placeOf,
  polarityOf,
  type Stem,
} from '@/engine';

import { ganzhiName, spelled } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';
import type { Explanation, ExplanationBody, PillarTopic, Topic } from './explanation';
import { explainHiddenStem, explainTenGod } from './gods';
import { branchOrigin, extraPillarOrigin, stemOrigin } from './origins';
import { marked, placeName, sentences, withElement } from './phrases';
import { explainRelation, relationPillars } from './relations';
import { explainSpirit } from './stars';
import { explainStructure } from './verdicts';

function explainNoHour(t: Translate): ExplanationBody {
  return {
    title: t('explain.reasons.noHour.title'),
    meaning: t('explain.reasons.noHour.meaning'),
    reason: t('explain.reasons.noHour.reason'),
  };
}

function explainStage(
  t: Translate,
  kind: 'lifeStage' | 'selfSeat',
  stem: Stem,
  name: PillarName,
  pillar: Pillar,
): ExplanationBody {
  const stage = pillar[kind];
  const title = t(`terms.lifeStage.${stage}`);
  const count = t(`explain.reasons.stage.${stage === '長生' ? 'first' : polarityOf(stem)}`, {
    stem: marked(t, stem),
    start: marked(t, FIRST_STAGE_AT[stem]),
    place: placeName(t, name, pillar.branch),
    branch: marked(t, pillar.branch),
    stage: title,
  });
  return {
    title,
    meaning: t(`explain.meanings.lifeStage.${stage}`),
    reason: sentences(t, t(`explain.reasons.stage.${kind}`), count),
  };
}

function explainNayin(t: Translate, name: PillarName, pillar: Pillar): ExplanationBody {
  const first = placeOf(pillar) - (placeOf(pillar) % 2);
  const nayin = t(`terms.nayin.${pillar.nayin}`);
  return {
    title: nayin,
    meaning: t(`explain.meanings.nayin.${pillar.nayin}`),
    reason: t('explain.reasons.pillar.nayin', {
      first: ganzhiName(t, ganzhiAt(first)),
      second: ganzhiName(t, ganzhiAt(first + 1)),
      nayin,
      place: placeName(t, name, ganzhiText(pillar)),
      pillar: ganzhiName(t, pillar),
    }),
  };
}

function explainVoidPair(t: Translate, name: PillarName, pillar: Pillar): ExplanationBody {
  return {
    title: spelled(t, ...pillar.voidPair),
    meaning: t('explain.reasons.pillar.voidMeaning'),
    reason: t('explain.reasons.pillar.voidPair', {
      place: placeName(t, name, ganzhiText(pillar)),
      pillar: ganzhiName(t, pillar),
      decade: ganzhiName(t, decadeOf(pillar)),
      first: marked(t, pillar.voidPair[0]),
      second: marked(t, pillar.voidPair[1]),
    }),
  };
}

function explainAtPillar(t: Translate, chart: ChartCandidate, topic: PillarTopic): ExplanationBody {
  const name = topic.pillar;
  const pillar = chart.pillars[PILLAR_NAMES.indexOf(name)];
  if (!pillar) return explainNoHour(t);
  const master = dayMasterOf(chart);
  switch (topic.kind) {
    case 'stem':
      return {
        title: withElement(t, pillar.stem),
        meaning: t(`explain.meanings.stem.${pillar.stem}`),
        reason: stemOrigin(t, chart, name, pillar),
      };
    case 'branch':
      return {
        title: withElement(t, pillar.branch),
        meaning: t(`explain.meanings.branch.${pillar.branch}`),
        reason: branchOrigin(t, name, pillar),
      };
    case 'tenGod':
      return explainTenGod(t, master, name, pillar);
    case 'hiddenStem':
      return explainHiddenStem(t, master, name, pillar, topic.stem);
    case 'lifeStage':
      return explainStage(t, topic.kind, master, name, pillar);
    case 'selfSeat':
      return explainStage(t, topic.kind, pillar.stem, name, pillar);
    case 'nayin':
      return explainNayin(t, name, pillar);
    case 'voidPair':
      return explainVoidPair(t, name, pillar);
    case 'spirit':
      return explainSpirit(t, chart, name, topic.spirit);
  }
}

function explainExtraPillar(
  t: Translate,
  chart: ChartCandidate,
  name: ExtraPillar,
): ExplanationBody {
  return {
    title: t(`terms.extraPillar.${name}`),
    meaning: t(`explain.meanings.extraPillar.${name}`),
    reason: extraPillarOrigin(t, chart, name) ?? t('explain.reasons.noHour.reason'),
  };
}

/** What a term on a chart means, and why it stands there. */
export function explain(t: Translate, chart: ChartCandidate, topic: Topic): Explanation {
  const kind = t(`terms.kind.${topic.kind}`);
  const at = (where: string): string => t('explain.reasons.phrase.context', { kind, where });
  switch (topic.kind) {
    case 'structure':
      return { ...explainStructure(t, chart), context: kind };
    case 'extraPillar':
      return { ...explainExtraPillar(t, chart, topic.name), context: kind };
    case 'relation':
      return {
        ...explainRelation(t, topic.relation),
        context: at(relationPillars(t, topic.relation)),
      };
    default:
      return {
        ...explainAtPillar(t, chart, topic),
        context: at(t(`terms.pillar.${topic.pillar}`)),
      };
  }
}
