import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton/IconButton';
import { Segmented } from '@/components/Segmented/Segmented';
import { Sheet } from '@/components/Sheet/Sheet';
import { Stack } from '@/components/Stack/Stack';
import { useTranslation } from '@/components/translation';
import { YearSelect } from '@/components/YearSelect/YearSelect';
import { monthName } from '@/i18n/dates';

import { type Month, monthsLater } from './months';

interface MonthJumpProps {
  shown: Month;
  onShow: (month: Month) => void;
  onClose: () => void;
}

/** The calendar follows each choice at once, and choosing a month closes the sheet. */
export function MonthJump({ shown, onShow, onClose }: MonthJumpProps): ReactElement {
  const { t } = useTranslation();
  const [before, after] = [monthsLater(shown, -12), monthsLater(shown, 12)];

  return (
    <Sheet title={t('calendar.jump')} onClose={onClose}>
      <Stack row gap="tight">
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousYear')}
          disabled={!before}
          onPress={() => before && onShow(before)}
        />
        <Stack fill>
          <YearSelect
            value={shown.year}
            onChange={(year) => onShow({ year, month: shown.month })}
          />
        </Stack>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextYear')}
          disabled={!after}
          onPress={() => after && onShow(after)}
        />
      </Stack>
      <Segmented
        label={t('common.date.month')}
        options={Array.from({ length: 12 }, (_, index) => ({
          value: String(index + 1),
          label: monthName(t, index + 1),
        }))}
        value={String(shown.month)}
        onChange={(month) => {
          onShow({ year: shown.year, month: Number(month) });
          onClose();
        }}
      />
    </Sheet>
  );
}
