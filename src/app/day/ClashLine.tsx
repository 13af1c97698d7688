import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip/Chip';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { dayAlmanac, type IsoDate } from '@/engine';
import { clashDetail } from '@/i18n/almanac';

import { TiePill } from './TiePill';
import { useFamilyTies } from './useFamilyTies';

const MOST_NAMED = 3;

/** A day's clash in brief, with the family whom it clashes or agrees with. */
export function ClashLine({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const almanac = dayAlmanac(date);
  const tied = useFamilyTies(date);

  return (
    <Stack wrap gap="tight">
      <Text size="detail">{`${t(`cycle.animal.${almanac.clash}`)} · ${clashDetail(t, almanac)}`}</Text>
      {tied.slice(0, MOST_NAMED).map((person) => (
        <TiePill key={person.id} person={person} />
      ))}
      {tied.length > MOST_NAMED && (
        <Chip label={t('almanac.day.others', { number: tied.length - MOST_NAMED })} />
      )}
    </Stack>
  );
}
