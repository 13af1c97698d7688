import type { Translate } from '@/i18n/instance';

import type { Concern } from './concern';

/** docs/readings.md names the source of each. */
const PHONES = {
  taiwanCalm: '1925',
  taiwanProtection: '113',
  mainlandSupport: '12356',
  mainlandWomen: '12338',
  hongKongSupport: '18111',
  hongKongSamaritans: '2896 0000',
  hongKongWelfare: '2343 2255',
} as const;

const DIRECTORY = 'https://findahelpline.com';

const LINES: Record<Concern, readonly (keyof typeof PHONES)[]> = {
  selfHarm: ['taiwanCalm', 'mainlandSupport', 'hongKongSupport', 'hongKongSamaritans'],
  abuse: ['taiwanProtection', 'mainlandWomen', 'hongKongWelfare'],
};

export interface HelpLine {
  name: string;
  phone?: string;
  url?: string;
}

export function helpLines(t: Translate, concern: Concern): HelpLine[] {
  return [
    ...LINES[concern].map((line) => ({ name: t(`referral.lines.${line}`), phone: PHONES[line] })),
    { name: t('referral.lines.elsewhere'), url: DIRECTORY },
  ];
}

/** Words of care, then the help lines, one to a line. It is all that such a message is told. */
export function referralText(t: Translate, concern: Concern): string {
  const lines = helpLines(t, concern).map(({ name, phone }) =>
    t('referral.line', { name, contact: phone ?? DIRECTORY }),
  );
  return [t(`referral.care.${concern}`), t('referral.emergency'), ...lines].join('\n');
}
