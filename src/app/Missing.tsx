import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { Screen } from '@/components/Screen/Screen';
import { useTranslation } from '@/components/translation';

import { useAppNavigation } from './routes';

function NotFound({ cause }: { cause: 'gone' | 'wrongAddress' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="document-outline" title={t('common.notFound')} body={t(`common.${cause}`)}>
        <Button
          label={t('common.home')}
          onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
        />
      </EmptyState>
    </Screen>
  );
}

/** For an address that names no screen. */
export function NotFoundScreen(): ReactElement {
  return <NotFound cause="wrongAddress" />;
}

/** Stands for a screen whose record is still loading (undefined) or is not there (null). */
export function Missing({ record }: { record: null | undefined }): ReactElement | null {
  return record === undefined ? null : <NotFound cause="gone" />;
}
