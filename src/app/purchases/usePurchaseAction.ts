import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button/Button';
import { useJob } from '@/state/jobs';
import { type Session, useSession } from '@/state/session';
import { PURCHASE_JOB } from '@/state/purchases/grant';

import { errorText } from '../errorText';

interface PurchaseAction<Result> {
  /** It reads Retry after a failure, and waits for any other dealing with the store. */
  button: ButtonProps;
  result: Result | undefined;
  error: string | undefined;
}

export function usePurchaseAction<Result>(
  label: string,
  action: (session: Session) => Promise<Result>,
): PurchaseAction<Result> {
  const { t } = useTranslation();
  const session = useSession();
  const { mutate, isPending, data, error } = useMutation({ mutationFn: () => action(session) });

  return {
    button: {
      label: error ? t('common.retry') : label,
      busy: isPending,
      disabled: useJob(PURCHASE_JOB).isPending,
      onPress: () => mutate(),
    },
    result: data,
    error: errorText(t, error),
  };
}
