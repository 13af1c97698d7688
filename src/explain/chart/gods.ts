import {
  type ColumnName,
  elementOf,
  elementRelation,
  HIDDEN_STEMS,
  type Pillar,
  polarityOf,
  type Stem,
  tenGodOf,
} from '@/engine';

import { spelled } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';
import type { ExplanationBody } from './explanation';
import { elementName, marked, markedList, placeName, sentences } from './phrases';

function quality(t: Translate, stem: Stem): string {
  const polarity = t(`terms.polarity.${polarityOf(stem)}`);
  return t('explain.reasons.phrase.quality', { polarity, element: elementName(t, stem) });
}

function elementsText(t: Translate, master: Stem, stem: Stem): string {
  const relation = elementRelation(elementOf(master), elementOf(stem));
  if (relation === 'same') return t('explain.reasons.god.same');
  const isActive = relation === 'feeds' || relation === 'controls';
  const verb = relation === 'feeds' || relation === 'fedBy' ? 'feeds' : 'controls';
  return t(`explain.reasons.god.${verb}`, {
    from: elementName(t, isActive ? master : stem),
    to: elementName(t, isActive ? stem : master),
  });
}

/** The two stems' qualities, and the verdict that follows from them. */
function compare(t: Translate, master: Stem, stem: Stem) {
  const isAlike = polarityOf(master) === polarityOf(stem);
  return {
    stems: {
      master: marked(t, master),
      own: quality(t, master),
      character: marked(t, stem),
      other: quality(t, stem),
    },
    verdict: t('explain.reasons.god.verdict', {
      relation: elementsText(t, master, stem),
      polarity: t(`explain.reasons.god.${isAlike ? 'alike' : 'unlike'}`),
      god: t(`terms.tenGod.${tenGodOf(master, stem)}`),
    }),
  };
}

export function explainTenGod(
  t: Translate,
  master: Stem,
  name: ColumnName,
  { stem, tenGod }: Pillar,
): ExplanationBody {
  const { stems, verdict } = compare(t, master, stem);
  const place = placeName(t, name, stem);
  return {
    title: t(`terms.tenGod.${tenGod}`),
    meaning: t(`explain.meanings.tenGod.${tenGod}`),
    reason:
      tenGod === '日主'
        ? t('explain.reasons.god.self', { character: stems.master, quality: stems.own })
        : sentences(t, t('explain.reasons.god.visible', { ...stems, place }), verdict),
  };
}

export function explainHiddenStem(
  t: Translate,
  master: Stem,
  name: ColumnName,
  { branch }: Pillar,
  stem: Stem,
): ExplanationBody {
  const { stems, verdict } = compare(t, master, stem);
  const god = tenGodOf(master, stem);
  const hidden = HIDDEN_STEMS[branch];
  const slots = {
    place: placeName(t, name, branch),
    branch: marked(t, branch),
    main: marked(t, hidden[0]),
    stems: markedList(t, hidden),
  };
  return {
    title: t('explain.reasons.phrase.pairTitle', {
      term: spelled(t, stem),
      detail: t(`terms.tenGod.${god}`),
    }),
    meaning: sentences(
      t,
      t(`explain.meanings.tenGod.${god}`),
      t('explain.reasons.god.hiddenMeaning'),
    ),
    reason: sentences(
      t,
      t(`explain.reasons.god.${hidden.length > 1 ? 'holdsMany' : 'holdsOne'}`, slots),
      t('explain.reasons.god.hidden', stems),
      verdict,
    ),
  };
}
