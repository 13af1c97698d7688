import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton/IconButton';
import type { ChartedProfile } from '@/state/profiles';

import { useAppNavigation } from '../routes';

export function ChartActions({ profile }: ChartedProfile): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { profileId: profile.id };

  return (
    <>
      <IconButton
        icon="heart-outline"
        label={t('chart.actions.pairing')}
        onPress={() => navigation.navigate('PairingSetup', params)}
      />
      <IconButton
        icon="sparkles-outline"
        label={t('chart.actions.reading')}
        onPress={() => navigation.navigate('Reading', params)}
      />
    </>
  );
}
