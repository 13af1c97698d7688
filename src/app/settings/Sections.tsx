import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { Text } from '@/components/Text/Text';

interface SectionsProps {
  sections: Record<string, { title: string; body: string }>;
}

export function Sections({ sections }: SectionsProps): ReactElement[] {
  return Object.values(sections).map(({ title, body }) => (
    <Card key={title} title={title}>
      <Text selectable>{body}</Text>
    </Card>
  ));
}
