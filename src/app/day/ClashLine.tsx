import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip/Chip';
import { NaturePill } from '@/components/NaturePill/NaturePill';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { useTranslation } from '@/components/translation';
import { dayAlmanac, type IsoDate } from '@/engine';
import { factorNature, tieText } from '@/explain/almanac';
import { clashDetail } from '@/i18n/almanac';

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
        <NaturePill
          key={person.id}
          nature={factorNature(person.ties[0])}
          label={tieText(t, person)}
        />
      ))}
      {tied.length > MOST_NAMED && (
        <Chip label={t('almanac.day.others', { number: tied.length - MOST_NAMED })} />
      )}
    </Stack>
  );
}
