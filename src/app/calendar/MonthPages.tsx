import { type ReactNode, useDeferredValue } from 'react';

import { Offstage } from '@/components/Offstage/Offstage';

import { MonthPage, type MonthPageProps } from './MonthPage';
import { type Month, monthNumber, monthsLater } from './months';

interface MonthPagesProps extends Omit<MonthPageProps, keyof Month> {
  shown: Month;
}

const PLACES = [0, 1, 2];

const placeOf = (month: Month): number => monthNumber(month) % PLACES.length;

/**
 * The month that is shown, and the two beside it out of sight, so that a turn draws nothing new.
 * Each keeps its place among three pages. The page that falls behind is redrawn after the turn.
 */
export function MonthPages({ shown, ...page }: MonthPagesProps): ReactNode {
  const settled = useDeferredValue<Month | null>(shown, null);
  const ready = settled ? [-1, 0, 1].flatMap((count) => monthsLater(settled, count) ?? []) : [];

  return PLACES.map((place) => {
    const held = [shown, ...ready].find((each) => placeOf(each) === place);
    return (
      held && (
        <Offstage key={place} away={held !== shown}>
          <MonthPage year={held.year} month={held.month} {...page} />
        </Offstage>
      )
    );
  });
}
