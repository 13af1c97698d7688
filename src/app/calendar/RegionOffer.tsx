import { useLocales } from 'expo-localization';
import { memo, type ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Notice/Notice';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { useTranslation } from '@/components/translation';
import { regionToOffer, showingOnly } from '@/rules/regions';
import { useChange } from '@/state/database';
import { changeSettings, useSettings } from '@/state/settings';

import { errorText } from '../errorText';

/** Offers, until it is answered, the days off of the region that the device is set to. */
export const RegionOffer = memo(function RegionOffer(): ReactElement | null {
  const { t } = useTranslation();
  const offered = regionToOffer(useLocales()[0].regionCode, useSettings());
  const { mutate: change, error } = useChange(changeSettings);
  if (!offered) return null;
  const region = t(`holidays.region.${offered}.switch.label`);

  return (
    <Card>
      <Text>{t('calendar.offer.question', { region })}</Text>
      <Stack wrap>
        <Button
          label={t('calendar.offer.accept')}
          onPress={() => change({ ...showingOnly(offered), hasChosenRegions: true })}
        />
        <Button
          kind="plain"
          label={t('calendar.offer.decline')}
          onPress={() => change({ hasChosenRegions: true })}
        />
      </Stack>
      <Notice kind="error">{errorText(t, error)}</Notice>
    </Card>
  );
});
