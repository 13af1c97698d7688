import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton/IconButton';
import { useTranslation } from '@/components/translation';
import type { ChartedProfile } from '@/state/profiles';

import { useAppNavigation } from '../routes';
import { ShareChart } from './sharing/ShareChart';
import type { LikelierFirst } from './useLikelierFirst';

interface ChartActionsProps extends ChartedProfile {
  run: LikelierFirst;
}

export function ChartActions({ profile, chart, isUnsaved, run }: ChartActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { profileId: profile.id };

  return (
    <>
      <ShareChart profile={profile} chart={chart} />
      {!isUnsaved && (
        <>
          <IconButton
            icon="heart-outline"
            label={t('chart.actions.pairing')}
            onPress={() => run(() => navigation.navigate('PairingSetup', params))}
          />
          <IconButton
            icon="sparkles-outline"
            label={t('chart.actions.reading')}
            onPress={() => run(() => navigation.navigate('Reading', params))}
          />
        </>
      )}
    </>
  );
}
