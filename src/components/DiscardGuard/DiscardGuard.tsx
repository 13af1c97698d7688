import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Dialog } from '../Dialog/Dialog';
import { useTranslation } from '../translation';

/** The browser's Back resets the stack. */
const WAYS_BACK = ['GO_BACK', 'POP', 'RESET'];

/** Asks before going back throws away what was entered. Saving and deleting pass unasked. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data: { action } }) =>
    WAYS_BACK.includes(action.type) ? setLeaving(action) : navigation.dispatch(action),
  );
  if (!leaving) return null;

  return (
    <Dialog
      title={t('profile.discard.title')}
      confirm={{
        kind: 'danger',
        label: t('profile.discard.confirm'),
        onPress: () => navigation.dispatch(leaving),
      }}
      cancelLabel={t('profile.discard.keep')}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
