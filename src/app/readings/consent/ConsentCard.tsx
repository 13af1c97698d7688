import { type ReactElement, useState } from 'react';

import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Notice/Notice';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { useTranslation } from '@/components/translation';
import { useChange } from '@/state/database';
import { changeSettings, useSettings } from '@/state/settings';

import { errorText } from '../../errorText';
import { ConsentDialog } from './ConsentDialog';

/** Withdraws consent at once. Giving it shows what it covers first. */
export function ConsentCard(): ReactElement {
  const { t } = useTranslation();
  const { maySend } = useSettings();
  const saving = useChange(changeSettings);
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);

  return (
    <Card>
      <SwitchRow
        label={t('reading.consent.setting')}
        detail={t('reading.consent.settingDetail')}
        value={maySend}
        onChange={(isOn) => (isOn ? setIsAsking(true) : saving.mutate({ maySend: false }))}
      />
      <Notice kind="error">{errorText(t, saving.error)}</Notice>
      {isAsking && <ConsentDialog onGiven={close} onCancel={close} />}
    </Card>
  );
}
