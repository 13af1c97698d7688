import { useState } from 'react';

import type { Profile } from '@/types/profile';

interface Filter {
  query: string;
  group?: string;
}

const EVERYONE: Filter = { query: '' };

/** The list's search and group. A save clears them, so that they never hide what was saved. */
export function useProfileFilter(
  profiles: Profile[] | undefined,
): Filter & { narrow: (changed: Partial<Filter>) => void } {
  const [filter, setFilter] = useState(EVERYONE);
  const [seen, setSeen] = useState(profiles);
  if (profiles !== seen) {
    setSeen(profiles);
    if (profiles && seen && profiles.length >= seen.length) setFilter(EVERYONE);
  }
  return { ...filter, narrow: (changed) => setFilter({ ...filter, ...changed }) };
}
