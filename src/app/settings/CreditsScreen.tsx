import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen/Screen';

import { Sections } from './Sections';

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.creditsTitle')}>
      <Sections sections={t('settings.credits', { returnObjects: true })} />
    </Screen>
  );
}
