import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState/EmptyState';
import { Screen } from '@/components/Screen/Screen';

/** Stands for a screen whose record is still loading (undefined) or is not there (null). */
export function Missing({ record }: { record: null | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (record === undefined) return null;

  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="document-outline" title={t('common.gone')} />
    </Screen>
  );
}
