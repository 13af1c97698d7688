import type { ReactElement } from 'react';

import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';

/** A writer's text, with each of its lines set apart as a paragraph. */
export function Paragraphs({ text }: { text: string }): ReactElement {
  return (
    <Stack>
      {text.split(/\s*\n\s*/).map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
    </Stack>
  );
}
