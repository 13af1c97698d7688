import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip/Chip';
import { Notice } from '@/components/Notice/Notice';
import { Stack } from '@/components/Stack/Stack';
import { useTranslation } from '@/components/translation';

import { useAppNavigation } from '../routes';

export function QuickChartNotice({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Stack row>
      <Stack fill>
        <Notice>{t('profile.quick.notice')}</Notice>
      </Stack>
      <Chip
        outlined
        label={t('profile.quick.save')}
        onPress={() => navigation.navigate('EditProfile', { profileId })}
      />
    </Stack>
  );
}
