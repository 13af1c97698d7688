import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Chart } from '@/engine';
import { chartPdf, sharePdf } from '@/services/pdf';
import type { Profile } from '@/types/profile';

export interface PdfSharing {
  share: () => void;
  isSharing: boolean;
  error?: string;
  dismissError: () => void;
}

export function useSharePdf(profile: Profile, chart: Chart): PdfSharing {
  const { t } = useTranslation();
  const { mutate, isPending, isError, reset } = useMutation({
    mutationFn: () => sharePdf(chartPdf(t, profile, chart)),
    networkMode: 'always',
  });

  return {
    share: () => mutate(),
    isSharing: isPending,
    error: isError ? t('pdf.failedAdvice') : undefined,
    dismissError: reset,
  };
}
