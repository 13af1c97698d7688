import { QueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button/Button';
import { CrashGuard } from './CrashGuard/CrashGuard';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { Screen } from '@/components/Screen/Screen';
import { useTranslation } from '@/components/translation';

/** A screen that throws is replaced by one with a way back, and the others carry on. */
export function Guarded({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryErrorResetBoundary>
      {({ reset }) => (
        <CrashGuard
          fallback={(retry) => (
            <Crashed
              onRetry={() => {
                reset();
                retry();
              }}
            />
          )}
        >
          {children}
        </CrashGuard>
      )}
    </QueryErrorResetBoundary>
  );
}

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
