/** The cells of the pillar table, in a natal column or a flow's. */
import {
  type ChartCandidate,
  type ColumnName,
  dayMasterOf,
  decadeOf,
  type ExtraPillar,
  FIRST_STAGE_AT,
  ganzhiAt,
  ganzhiText,
  type Pillar,
  PILLAR_NAMES,
  placeOf,
  polarityOf,
  type Stem,
} from '@/engine';

import { ganzhiName, spelled } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';
import { columnOf, type ExplanationBody, type PillarTopic } from './explanation';
import { explainHiddenStem, explainTenGod } from './gods';
import { extraPillarOrigin, natalOrigin } from './origins';
import { marked, placeName, sentences, withElement } from './phrases';
import { explainSpirit } from './stars';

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
  name: ColumnName,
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

function explainNayin(t: Translate, name: ColumnName, pillar: Pillar): ExplanationBody {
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

function explainVoidPair(t: Translate, name: ColumnName, pillar: Pillar): ExplanationBody {
  return {
    title: spelled(t, ...pillar.voidPair),
    meaning: t('explain.headings.about.voidPair'),
    reason: t('explain.reasons.pillar.voidPair', {
      place: placeName(t, name, ganzhiText(pillar)),
      pillar: ganzhiName(t, pillar),
      decade: ganzhiName(t, decadeOf(pillar)),
      first: marked(t, pillar.voidPair[0]),
      second: marked(t, pillar.voidPair[1]),
    }),
  };
}

export function explainCell(
  t: Translate,
  chart: ChartCandidate,
  topic: PillarTopic,
): ExplanationBody {
  const at = topic.pillar;
  const name = columnOf(at);
  const pillar = typeof at === 'string' ? chart.pillars[PILLAR_NAMES.indexOf(at)] : at;
  if (!pillar) return explainNoHour(t);
  const master = dayMasterOf(chart);
  const origin = (part: 'stem' | 'branch'): string =>
    typeof at === 'string'
      ? natalOrigin(t, chart, at, pillar, part)
      : t('explain.flows.origin', {
          name: t(`terms.pillar.${name}`),
          pillar: ganzhiName(t, pillar),
          place: placeName(t, name, pillar[part]),
          character: marked(t, pillar[part]),
        });
  switch (topic.kind) {
    case 'stem':
      return {
        title: withElement(t, pillar.stem),
        meaning: t(`explain.meanings.stem.${pillar.stem}`),
        reason: origin('stem'),
      };
    case 'branch':
      return {
        title: withElement(t, pillar.branch),
        meaning: t(`explain.meanings.branch.${pillar.branch}`),
        reason: origin('branch'),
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
      return explainSpirit(t, chart, at, topic.spirit);
  }
}

export function explainExtraPillar(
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
