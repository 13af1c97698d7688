import { useCallback, useState } from 'react';

import type { Wording } from '../PassageCard/PassageCard';

export interface Wordings {
  all: Wording;
  of: (key: string) => Wording;
  /** Also undoes each card's own choice. */
  setAll: (wording: Wording) => void;
  setOne: (key: string, wording: Wording) => void;
}

export function useWordings(): Wordings {
  const [all, setAll] = useState<Wording>('plain');
  const [own, setOwn] = useState<Partial<Record<string, Wording>>>({});

  return {
    all,
    of: (key) => own[key] ?? all,
    setAll(wording) {
      setAll(wording);
      setOwn({});
    },
    setOne: useCallback((key, wording) => setOwn((was) => ({ ...was, [key]: wording })), []),
  };
}
