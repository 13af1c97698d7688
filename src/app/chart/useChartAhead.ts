import { replaceEqualDeep } from '@tanstack/react-query';
import { startTransition, useCallback, useMemo, useState } from 'react';

import { type ChartedProfile, unsavedChart, useChart } from '@/state/profiles';
import type { ProfileFields } from '@/types/profile';

interface ChartAhead {
  charted: ChartedProfile | null | undefined;
  drawAhead: (fields: ProfileFields) => void;
}

/**
 * The stored profile's chart or, while there is no profile, that of the fields last drawn ahead.
 * Whatever stays equal from one to the next keeps its identity, and so is not drawn again.
 */
export function useChartAhead(profileId: string | undefined): ChartAhead {
  const stored = useChart(profileId);
  const [ahead, setAhead] = useState<ChartedProfile>();
  const drawAhead = useCallback((fields: ProfileFields) => {
    const next = unsavedChart(fields);
    startTransition(() => setAhead((last) => replaceEqualDeep(last, next)));
  }, []);
  const charted = useMemo(
    () => (profileId === undefined ? ahead : replaceEqualDeep(ahead, stored)),
    [profileId, ahead, stored],
  );

  return { charted, drawAhead };
}
