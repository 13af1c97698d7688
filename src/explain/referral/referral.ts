import type { Translate } from '@/i18n/instance';
import type { HelpLine } from '@/types/contract';

import type { Concern } from './concern';

/** docs/readings.md names the source of each. */
const LINES = {
  selfHarm: [
    ['taiwan', 'taiwanCalm', '1925'],
    ['mainland', 'mainlandSupport', '12356'],
    ['hongKong', 'hongKongSupport', '18111'],
    ['hongKong', 'hongKongSamaritans', '2896 0000'],
  ],
  abuse: [
    ['taiwan', 'taiwanProtection', '113'],
    ['mainland', 'mainlandWomen', '12338'],
    ['hongKong', 'hongKongWelfare', '2343 2255'],
  ],
} as const;

const DIRECTORY = 'https://findahelpline.com';

export function helpLines(t: Translate, concern: Concern): HelpLine[] {
  return [
    ...LINES[concern].map(([region, line, phone]) => ({
      region: t(`referral.regions.${region}`),
      name: t(`referral.lines.${line}`),
      phone,
    })),
    {
      region: t('referral.regions.elsewhere'),
      name: t('referral.lines.directory'),
      url: DIRECTORY,
    },
  ];
}

/** Words of care, then the help lines, one to a line. It is all that such a message is told. */
export function referralText(t: Translate, concern: Concern): string {
  const lines = helpLines(t, concern).map(({ region, name, phone }) =>
    t('referral.line', { region, name, contact: phone ?? DIRECTORY }),
  );
  return [t(`referral.care.${concern}`), t('referral.emergency'), ...lines].join('\n');
}
