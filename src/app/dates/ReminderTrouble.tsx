import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Notice/Notice';
import { useTranslation } from '@/components/translation';
import { useRefillReminders, useReminderTrouble } from '@/state/reminders';

/** Says so where reminders are wanted and will not come. */
export function ReminderTrouble(): ReactElement | null {
  const { t } = useTranslation();
  const trouble = useReminderTrouble();
  const refill = useRefillReminders(t);
  if (!trouble) return null;

  async function allow(): Promise<void> {
    if ((await refill({ mayAsk: true })) === 'refused') await Linking.openSettings();
  }

  return (
    <Card>
      <Notice kind="error">{t(`reminders.${trouble}`)}</Notice>
      {trouble === 'refused' && (
        <Button kind="outline" label={t('reminders.allow')} onPress={() => void allow()} />
      )}
    </Card>
  );
}
