import { createContext, useCallback, useContext } from 'react';

import { eraYear } from '@/i18n/dates';

import { useTranslation } from '../translation';

/** 民國 years are shown only with Taiwan switched on. */
export const EraShown = createContext(true);

/** Gives a year's 民國 name, where those are shown. */
export function useEraYear(): (year: number) => string | undefined {
  const { t } = useTranslation();
  const isShown = useContext(EraShown);
  return useCallback((year) => (isShown ? eraYear(t, year) : undefined), [t, isShown]);
}
