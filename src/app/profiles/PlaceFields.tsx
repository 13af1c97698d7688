import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/Field/Field';
import type { Option } from '@/components/OptionSheet/OptionSheet';
import { Select } from '@/components/Select/Select';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import type { PlaceId } from '@/engine';
import type { Translate } from '@/i18n/instance';
import { placeName, placeRegion, searchPlaces } from '@/i18n/places';

import type { FormProps } from './form';

function placeOptions(t: Translate, query: string): Option<PlaceId>[] {
  return searchPlaces(query).map((id) => ({
    value: id,
    label: placeName(t, id),
    detail: placeRegion(t, id),
  }));
}

export function PlaceFields({ draft, problems, onChange }: FormProps): ReactElement {
  const { t } = useTranslation();
  const places = useMemo(() => placeOptions(t, ''), [t]);

  return (
    <Field
      label={t('profile.place')}
      error={problems.solarTime && t(`profile.problem.solarTime.${problems.solarTime}`)}
    >
      <Select
        label={t('profile.place')}
        options={places}
        search={{ label: t('profile.searchPlace'), find: (query) => placeOptions(t, query) }}
        value={draft.placeId}
        onChange={(placeId) => onChange({ placeId })}
      />
      {draft.timeKind === 'clock' && (
        <SwitchRow
          label={t('profile.solarTime.label')}
          detail={t('profile.solarTime.detail')}
          value={draft.trueSolarTime}
          onChange={(trueSolarTime) => onChange({ trueSolarTime })}
        />
      )}
    </Field>
  );
}
