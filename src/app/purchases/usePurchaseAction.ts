import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ButtonProps } from '@/components/Button/Button';
import { useTranslation } from '@/components/translation';
import { useJob } from '@/state/jobs';
import { PURCHASE_JOB } from '@/state/purchases/orders';
import { type Session, useSession } from '@/state/session';

import { errorText } from '../errorText';

interface PurchaseAction<Result> {
  /** It reads Retry after a failure, and waits for any other dealing with the store. */
  button: ButtonProps;
  /** The result and the error stand only until the next dealing with the store, whoever starts it. */
  result: Result | undefined;
  error: string | undefined;
}

export function usePurchaseAction<Result>(
  label: string,
  action: (session: Session) => Promise<Result>,
): PurchaseAction<Result> {
  const { t } = useTranslation();
  const session = useSession();
  const job = useJob(PURCHASE_JOB);
  const [endedAt, setEndedAt] = useState(0);
  const mutation = useMutation({
    mutationFn: () => action(session),
    onSettled: () => setEndedAt(session.now()),
  });
  const current = job.startedAt <= endedAt ? mutation : undefined;

  return {
    button: {
      label: current?.error ? t('common.retry') : label,
      busy: mutation.isPending,
      disabled: job.isPending,
      onPress: () => mutation.mutate(),
    },
    result: current?.data,
    error: errorText(t, current?.error),
  };
}
