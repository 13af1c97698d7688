import type { ReactElement } from 'react';

import { Notice } from '../Notice/Notice';
import { useTranslation } from '../translation';

/** Shown wherever a fortune is told. */
export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return <Notice>{t('common.disclaimer')}</Notice>;
}
