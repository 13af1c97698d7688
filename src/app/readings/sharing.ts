import { ganzhiText, scoreBand } from '@/engine';
import type { Translate } from '@/i18n/instance';
import { birthSummary } from '@/i18n/profile';
import { namer, namesOf, replaceNames } from '@/rules/names';
import { readingPdf } from '@/services/pdf/readingPdf';
import type { ChartedProfile } from '@/state/profiles';
import type { LivePairing } from '@/state/readings/hooks';
import { PAIRING_PARTS } from '@/types/contract';

import type { ShareContent } from '../sharing/ShareButton';
import type { CardContent, Wording } from './PassageCard/PassageCard';
import { pairingName, titled } from './wording';

interface Manner {
  wording: Wording;
  /** Leaves out names and births. The line of pillars goes too, since it gives the birth away. */
  isPrivate: boolean;
}

/** As chat text in one wording, and as a PDF in both. */
export function readingToShare(
  t: Translate,
  { profile, chart }: ChartedProfile,
  { cards, wording, isPrivate }: Manner & { cards: CardContent[] },
): ShareContent {
  const veiled = (text: string): string =>
    isPrivate ? replaceNames(text, new Map([[profile.name, t('reading.share.someone')]])) : text;
  const sections = cards.flatMap(({ title, passage }) =>
    passage ? { title, pro: veiled(passage.pro), plain: veiled(passage.plain) } : [],
  );
  const title = isPrivate ? t('reading.title') : `${t('reading.title')} · ${profile.name}`;
  const pillars = chart.pillars.map((pillar) => (pillar ? ganzhiText(pillar) : '—')).join(' ');
  const facts = isPrivate ? [] : [birthSummary(t, profile), pillars];

  return {
    text: [
      [title, ...facts].join('\n'),
      ...sections.map((section) => titled(t, section.title, section[wording])),
    ].join('\n\n'),
    pdf: () => readingPdf(t, { title, facts, sections }),
  };
}

export function pairingToShare(
  t: Translate,
  pairing: LivePairing,
  { wording, isPrivate }: Manner,
): ShareContent {
  const { partners, type, result } = pairing;
  const names = isPrivate
    ? { a: t('pairing.someone.a'), b: t('pairing.someone.b') }
    : namesOf(partners);
  const title = `${t('pairing.result')} · ${pairingName(t, [{ name: names.a }, { name: names.b }], type)}`;
  if (!result) return { text: title };

  const { score } = result;
  const verdict = `${t('pairing.scoreOutOf', { score })} · ${t(`pairing.bands.${scoreBand(score)}`)}`;
  const named = namer(pairing, names);
  const parts = PAIRING_PARTS.map((part) =>
    titled(t, t(`pairing.parts.${part}`), named(result[part][wording])),
  );
  return { text: [`${title}\n${verdict}`, ...parts].join('\n\n') };
}
