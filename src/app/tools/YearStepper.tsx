import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton/IconButton';
import { Stack } from '@/components/Stack/Stack';
import { useTranslation } from '@/components/translation';
import { YearSelect } from '@/components/YearSelect/YearSelect';
import { FIRST_YEAR, LAST_YEAR } from '@/engine';

interface YearStepperProps {
  year: number;
  onChange: (year: number) => void;
}

export function YearStepper({ year, onChange }: YearStepperProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack row gap="tight">
      <IconButton
        icon="chevron-back"
        label={t('calendar.previousYear')}
        disabled={year <= FIRST_YEAR}
        onPress={() => onChange(year - 1)}
      />
      <Stack fill>
        <YearSelect value={year} onChange={onChange} />
      </Stack>
      <IconButton
        icon="chevron-forward"
        label={t('calendar.nextYear')}
        disabled={year >= LAST_YEAR}
        onPress={() => onChange(year + 1)}
      />
    </Stack>
  );
}
