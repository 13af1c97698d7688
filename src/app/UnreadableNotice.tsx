import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice/Notice';
import { useTranslation } from '@/components/translation';
import { useUnreadableCount } from '@/state/database';

export function UnreadableNotice(): ReactElement {
  const { t } = useTranslation();
  const count = useUnreadableCount();
  return <Notice kind="error">{count > 0 && t('common.unreadable', { count })}</Notice>;
}
