import { type ReactNode, useState } from 'react';

import type { Explanation } from '@/explain/explanation';

import { ExplanationSheet } from './ExplanationSheet';

export interface Explaining<Topic> {
  /** The same function at every render, so that what is given it need not be drawn again. */
  open: (topic: Topic) => void;
  sheet: ReactNode;
}

/** A screen's explanation sheet. `more` stands under the explanation: a button that leads on, say. */
export function useExplanation<Topic extends object | string>(
  explain: (topic: Topic) => Explanation,
  more?: (topic: Topic, close: () => void) => ReactNode,
): Explaining<Topic> {
  const [topic, setTopic] = useState<Topic>();
  const close = (): void => setTopic(undefined);

  return {
    open: setTopic,
    sheet: topic !== undefined && (
      <ExplanationSheet explanation={explain(topic)} onClose={close}>
        {more?.(topic, close)}
      </ExplanationSheet>
    ),
  };
}
