import {
  BRANCHES,
  type ChartCandidate,
  type ColumnName,
  ganzhiText,
  lifeStageOf,
  nayinElement,
  type Spirit,
  spiritNature,
  type SpiritReason,
  spiritReason,
  spiritSource,
} from '@/engine';

import { ganzhiName, spelled } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';
import { columnOf, type ExplanationBody, type PillarTopic } from './explanation';
import { charactersOf, listed, marked, markedList, placeName, sentences } from './phrases';

const SEASONS = ['寅卯辰', '巳午未', '申酉戌', '亥子丑'] as const;

/** A table entry: one coloured character, or a pillar or trine spelled out. */
function entryText(t: Translate, entry: string): string {
  const characters = charactersOf(entry);
  const [only] = characters;
  return only && characters.length === 1 ? marked(t, only) : spelled(t, ...characters);
}

function flankedText(t: Translate, { pillars }: ChartCandidate, hour: string): string {
  const day = pillars[2];
  const stipend = BRANCHES.filter((branch) => lifeStageOf(day.stem, branch) === '臨官').join('');
  return t('explain.reasons.star.flanked', {
    day: ganzhiName(t, day),
    hour: entryText(t, hour),
    branch: entryText(t, stipend),
  });
}

function reasonText(
  t: Translate,
  chart: ChartCandidate,
  name: ColumnName,
  reason: SpiritReason,
): string {
  if (reason.basis === 'stems') {
    return t('explain.reasons.star.stems', { stems: markedList(t, charactersOf(reason.stems)) });
  }
  const { basis, key, column, matched, direction } = reason;
  const [year, , day] = chart.pillars;
  const targets = reason.targets.map((target) => entryText(t, target));
  const cell = {
    star: t(`terms.spirit.${reason.spirit}`),
    targets: listed(t, targets, 'or'),
    found: t('explain.reasons.star.found', {
      place: placeName(t, name, matched),
      target: entryText(t, matched),
    }),
  };

  switch (basis) {
    case 'itself':
      return t('explain.reasons.star.listed', cell);
    case 'hourPillar':
      return flankedText(t, chart, key);
    case 'yearNayin':
      return t('explain.reasons.star.nayin', {
        ...cell,
        nayin: t(`terms.nayin.${year.nayin}`),
        element: t(`cycle.element.${nayinElement(year.nayin)}`),
      });
    case 'dayDecade':
    case 'yearDecade': {
      const [from, pillar] =
        basis === 'dayDecade' ? (['day', day] as const) : (['year', year] as const);
      return t('explain.reasons.star.decade', {
        ...cell,
        from: placeName(t, from, ganzhiText(pillar)),
        pillar: ganzhiName(t, pillar),
        decade: entryText(t, key),
      });
    }
    default: {
      const slots = { ...cell, from: t(`explain.reasons.place.${basis}`), key: entryText(t, key) };
      if (column === key) return t(`explain.reasons.star.${direction ?? 'direct'}`, slots);
      const season = SEASONS.find((months) => months === column);
      return season
        ? t('explain.reasons.star.season', {
            ...slots,
            season: t(`explain.reasons.season.${season}`),
          })
        : t('explain.reasons.star.trine', { ...slots, group: entryText(t, column) });
    }
  }
}

function sourceText(t: Translate, spirit: Spirit): string | undefined {
  const found = spiritSource(spirit);
  if (!found) return undefined;
  const chapter = t(`explain.reasons.chapter.${found.chapter}`);
  const source = t(`explain.reasons.source.${found.book}`, { chapter });
  return found.agrees === 'fully' ? source : t('explain.reasons.source.partly', { source });
}

export function explainSpirit(
  t: Translate,
  chart: ChartCandidate,
  at: PillarTopic['pillar'],
  spirit: Spirit,
): ExplanationBody {
  const reason = spiritReason(chart, at, spirit);
  const name = columnOf(at);
  return {
    title: t(`terms.spirit.${spirit}`),
    meaning: sentences(
      t,
      t(`explain.meanings.spirit.${spirit}`),
      at !== name && t('explain.flows.star', { name: t(`terms.pillar.${name}`) }),
    ),
    // A pairing's snapshot may hold a chart that older rules built.
    reason: reason ? reasonText(t, chart, name, reason) : t('explain.reasons.star.absent'),
    nature: spiritNature(spirit),
    source: sourceText(t, spirit),
  };
}
