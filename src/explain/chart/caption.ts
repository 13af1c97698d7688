import type { ChartCandidate } from '@/engine';
import { lunarDateText } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';
import { birthSummary } from '@/i18n/profile';
import type { Profile } from '@/types/profile';

import { noteText } from './notes';

/**
 * What stands over a chart that leaves the app: whose it is unless the person is left out, which
 * school turned a late birth's day, and that it is only the likelier of two.
 */
export function chartCaption(
  t: Translate,
  { notes }: ChartCandidate,
  person?: Profile,
): { title: string; lines: string[] } {
  const school = notes.find(({ kind }) => kind === 'lateZi' || (person && kind === 'lateNight'));
  const birth = [
    person && birthSummary(t, person),
    person && t('common.date.lunarIs', { date: lunarDateText(t, person) }),
    school && noteText(t, school).short,
  ];
  const isUnsettled = notes.some(({ kind }) => kind === 'termUncertain');
  return {
    title: person?.name ?? t('pdf.heading'),
    lines: [birth.filter(Boolean).join(' · '), isUnsettled ? t('pdf.likelier') : ''].filter(
      Boolean,
    ),
  };
}
