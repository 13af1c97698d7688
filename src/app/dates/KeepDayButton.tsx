import type { ReactElement } from 'react';

import { CheckRow } from '@/components/CheckRow/CheckRow';
import { Notice } from '@/components/Notice/Notice';
import { useTranslation } from '@/components/translation';
import { type IsoDate, occurrencesOf } from '@/engine';
import { dayCalled } from '@/rules/ownDates';
import { newId } from '@/services/ids';
import { useChange } from '@/state/database';
import { changeOwnDate, useOwnDates } from '@/state/ownDates';

import { errorText } from '../errorText';

/** Puts a chosen day on the calendar in one tap, and takes it off again. */
export function KeepDayButton({ date, title }: { date: IsoDate; title: string }): ReactElement {
  const { t } = useTranslation();
  const change = useChange(changeOwnDate);
  const namesakes = (useOwnDates() ?? []).filter(
    (each) => each.title === title && each.repeat === 'once',
  );
  const id = occurrencesOf(namesakes, date, date)[0]?.kept.id;

  return (
    <>
      <CheckRow
        label={t(id ? 'ownDates.keep.added' : 'ownDates.keep.add')}
        value={id !== undefined}
        disabled={change.isPending}
        onChange={() =>
          change.mutate(id ? { id, fields: null } : { id: newId(), fields: dayCalled(title, date) })
        }
      />
      <Notice kind="error">{errorText(t, change.error)}</Notice>
    </>
  );
}
