import type { ReactElement, ReactNode } from 'react';

import { Notice } from '../Notice/Notice';
import { Stack } from '../Stack/Stack';
import { Text } from '../Text/Text';

export interface FieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A label above its controls, and their error below them. */
export function Field({ label, error, children }: FieldProps): ReactElement {
  return (
    <Stack>
      <Text size="detail" tone="secondary">
        {label}
      </Text>
      {children}
      <Notice kind="error">{error}</Notice>
    </Stack>
  );
}
