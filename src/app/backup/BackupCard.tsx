import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Notice/Notice';
import { Text } from '@/components/Text/Text';
import { useTranslation } from '@/components/translation';
import { useLastBackupTime } from '@/state/backup';

import { ExportButton } from './ExportButton';
import { ImportButton } from './ImportButton';
import { momentText } from './momentText';

export function BackupCard(): ReactElement {
  const { t } = useTranslation();
  const last = useLastBackupTime();

  return (
    <Card title={t('backup.title')}>
      <Text>{t('backup.holds')}</Text>
      <Notice>{t('backup.private')}</Notice>
      {last !== undefined && (
        <Text bold>
          {last ? t('backup.last', { time: momentText(t, last) }) : t('backup.never')}
        </Text>
      )}
      <ExportButton label={t('backup.export')} />
      <ImportButton />
    </Card>
  );
}
