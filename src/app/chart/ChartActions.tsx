import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog/Dialog';
import { IconButton } from '@/components/IconButton/IconButton';
import type { ChartedProfile } from '@/state/profiles';

import { useAppNavigation } from '../routes';
import { useSharePdf } from './useSharePdf';

export function ChartActions({ profile, chart }: ChartedProfile): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pdf = useSharePdf(profile, chart);
  const params = { profileId: profile.id };

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('chart.actions.share')}
        disabled={pdf.isSharing}
        onPress={pdf.share}
      />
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
      {pdf.error !== undefined && (
        <Dialog
          title={t('pdf.failed')}
          body={pdf.error}
          confirm={{ label: t('common.retry'), onPress: pdf.share }}
          onCancel={pdf.dismissError}
        />
      )}
    </>
  );
}
