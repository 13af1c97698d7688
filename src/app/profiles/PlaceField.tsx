import type { ReactElement } from 'react';

import type { Option } from '@/components/OptionSheet/OptionSheet';
import { Select } from '@/components/Select/Select';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { useTranslation } from '@/components/translation';
import type { PlaceId } from '@/engine';
import type { Translate } from '@/i18n/instance';
import { placeName, placeRegion, searchPlaces } from '@/i18n/places';
import { useSettings } from '@/state/settings';

import type { FormProps } from './form';

function placeOptions(t: Translate, ids: Iterable<PlaceId>): Option<PlaceId>[] {
  return [...ids].map((id) => ({ value: id, label: placeName(t, id), detail: placeRegion(t, id) }));
}

/** It is the one part of a birth that comes filled in, so it stays in sight, above Save. */
export function PlaceField({ draft, onChange }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { lastPlaceId = draft.placeId } = useSettings();

  return (
    <Stack row>
      <Text size="detail" tone="secondary">
        {t('profile.place')}
      </Text>
      <Select
        label={t('profile.place')}
        chosen={placeName(t, draft.placeId)}
        options={() => placeOptions(t, new Set([lastPlaceId, ...searchPlaces('')]))}
        search={{
          label: t('profile.searchPlace'),
          find: (query) => placeOptions(t, searchPlaces(query)),
        }}
        value={draft.placeId}
        onChange={(placeId) => onChange({ placeId })}
      />
    </Stack>
  );
}
