import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice/Notice';

/** Shown wherever a fortune is told. */
export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return <Notice>{t('common.disclaimer')}</Notice>;
}
