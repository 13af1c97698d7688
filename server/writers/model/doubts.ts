import type { PairingRequest, Passage, ReadingRequest } from '@/types/contract';

import { doubtsOf } from '../../findings';

/** Says first what the birth data leaves in doubt, such as an unknown hour: a model may skip it. */
export function withDoubts(passage: Passage, request: ReadingRequest | PairingRequest): Passage {
  const passages = [...doubtsOf(request), passage];
  const lines = (version: keyof Passage): string => passages.map((one) => one[version]).join('\n');
  return { pro: lines('pro'), plain: lines('plain') };
}
