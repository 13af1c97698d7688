import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Notice/Notice';
import { Sheet } from '@/components/Sheet/Sheet';
import { useTranslation } from '@/components/translation';
import { daysInRange, MOST_SEARCH_DAYS, rangeError } from '@/engine';
import { type DateDraft, draftOf, resolveDraft } from '@/rules/dateDraft';
import { rangeFrom, type SearchRange } from '@/rules/searchRange';

import { DayField } from './DayField';

interface RangeSheetProps {
  range: SearchRange;
  onChange: (range: SearchRange) => void;
  onClose: () => void;
}

export function RangeSheet({ range, onChange, onClose }: RangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [start, setStart] = useState(() => draftOf(range.from));
  const [end, setEnd] = useState(() => draftOf(range.to));
  const [from, to] = [resolveDraft(start).date, resolveDraft(end).date];
  const days = from && to ? daysInRange(from, to) : daysInRange(range.from, range.to);
  const error = rangeError(days);

  function moveStart(draft: DateDraft): void {
    const { date } = resolveDraft(draft);
    setStart(draft);
    if (date) setEnd(draftOf(rangeFrom(date, error ? MOST_SEARCH_DAYS : days).to));
  }

  return (
    <Sheet title={t('almanac.goodDays.range')} onClose={onClose}>
      <DayField label={t('almanac.goodDays.from')} value={start} onChange={moveStart} />
      <DayField label={t('almanac.goodDays.to')} value={end} onChange={setEnd} error={error} />
      <Notice>{!error && t('almanac.goodDays.limit', { most: MOST_SEARCH_DAYS })}</Notice>
      <Button
        label={t('almanac.goodDays.apply')}
        disabled={!from || !to || error !== undefined}
        onPress={() => {
          onClose();
          if (from && to) onChange({ from, to });
        }}
      />
    </Sheet>
  );
}
