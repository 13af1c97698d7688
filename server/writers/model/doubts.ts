import type { PairingRequest, Passage, ReadingRequest } from '@/types/contract';

import { aboutEach, pairOf } from '../../findings/pair';
import { caveats, subjectOf } from '../../findings/subject';
import { Voice } from '../../findings/voice';

/** Adds what the birth data leaves in doubt, such as an unknown hour, which a model may skip. */
export function withDoubts(passage: Passage, request: ReadingRequest | PairingRequest): Passage {
  const voice = new Voice(request.language);
  const doubts =
    'person' in request
      ? caveats(subjectOf(request.person, request.today, voice))
      : aboutEach(pairOf(request, request.today, voice), caveats);
  return doubts.reduce(
    (text, doubt) => ({ pro: `${text.pro}\n${doubt.pro}`, plain: `${text.plain}\n${doubt.plain}` }),
    passage,
  );
}
