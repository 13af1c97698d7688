import { memo, type ReactElement } from 'react';

import { Chip } from '@/components/Chip/Chip';
import { IconButton } from '@/components/IconButton/IconButton';
import { BAR_MAX_SCALE } from '@/components/ScreenBar/ScreenBar';
import { useTranslation } from '@/components/translation';

import { useAppNavigation } from '../routes';

export const CalendarActions = memo(function CalendarActions({
  onToday,
}: {
  onToday: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <>
      <Chip
        outlined
        maxScale={BAR_MAX_SCALE}
        label={t('calendar.today')}
        onPress={() => onToday()}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
});
