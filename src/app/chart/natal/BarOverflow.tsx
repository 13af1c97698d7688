import type { ReactElement } from 'react';

import { useIsCramped, usePageWidth } from '@/components/Screen/pageWidth';
import { BAR_MAX_SCALE } from '@/components/ScreenBar/ScreenBar';
import { Text } from '@/components/Text/Text';
import { useTextScale } from '@/components/Text/textScale';
import { tokens } from '@/tokens';

/** The way back, three actions and the pencil. */
const BESIDE_THE_NAME = 4.5 * tokens.size.touch;

/** What the top bar has no room for: a long name, and on a cramped page the birth. */
export function BarOverflow({ name, birth }: { name: string; birth: string }): ReactElement {
  const em = tokens.font.title * Math.min(useTextScale(), BAR_MAX_SCALE);
  const perLine = Math.floor((usePageWidth() - BESIDE_THE_NAME) / em);
  const isCramped = useIsCramped();

  return (
    <>
      {name.length > 2 * perLine && <Text bold>{name}</Text>}
      {isCramped && (
        <Text size="detail" tone="secondary">
          {birth}
        </Text>
      )}
    </>
  );
}
