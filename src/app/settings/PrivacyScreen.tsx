import { useMutation } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Notice/Notice';
import { Screen } from '@/components/Screen/Screen';
import { useTranslation } from '@/components/translation';
import { languageOf } from '@/i18n/instance';
import { backendUrl } from '@/services/backend';

import { Sections } from './Sections';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const browser = useMutation({
    mutationFn: () => openBrowserAsync(backendUrl(`/privacy?language=${languageOf(t)}`)),
  });

  return (
    <Screen title={t('privacy.title')}>
      <Sections sections={t('privacy.sections', { returnObjects: true })} />
      <Notice kind="error">{browser.isError && t('settings.browserFailed')}</Notice>
      <Button kind="outline" label={t('settings.openInBrowser')} onPress={() => browser.mutate()} />
    </Screen>
  );
}
