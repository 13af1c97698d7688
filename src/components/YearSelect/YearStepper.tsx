import type { ReactElement } from 'react';

import { FIRST_YEAR, LAST_YEAR } from '@/engine';

import { IconButton } from '../IconButton/IconButton';
import { Stack } from '../Stack/Stack';
import { useTranslation } from '../translation';
import { YearSelect } from './YearSelect';

interface YearStepperProps {
  year: number;
  onChange: (year: number) => void;
}

/** The year and its 民國 number still fit between the arrows on the narrowest page. */
const MAX_SCALE = 1.25;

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
        <YearSelect value={year} onChange={onChange} maxScale={MAX_SCALE} />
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
