import type { ChartCandidate, ChartNote } from '@/engine';
import { lunarDateText } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';
import { birthSummary } from '@/i18n/profile';
import type { Profile } from '@/types/profile';

import { noteText } from './notes';

/** They name a school or a doubt, and tell no more of the birth than the pillars do. */
const NOTES_TO_CARRY: readonly ChartNote['kind'][] = [
  'lateZi',
  'lateNight',
  'dayAssumed',
  'twoHours',
];

/** What heads a chart that leaves the app: whose it is, if that is given, and what it assumes. */
export function chartCaption(
  t: Translate,
  { notes }: ChartCandidate,
  person?: Profile,
): { title: string; lines: string[] } {
  const birth = person
    ? [birthSummary(t, person), t('common.date.lunarIs', { date: lunarDateText(t, person) })]
    : [];
  const assumptions = notes.flatMap((note) => {
    if (note.kind === 'termUncertain') return t('pdf.likelier');
    return NOTES_TO_CARRY.includes(note.kind) ? noteText(t, note).short : [];
  });
  return { title: person?.name ?? t('pdf.heading'), lines: [...birth, ...assumptions] };
}
