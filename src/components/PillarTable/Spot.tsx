import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Tap } from '../Tap/Tap';

/** A place in the table: a button where it has something to open, as in a picture it has not. */
export function Spot({ onPress, ...view }: ViewProps & { onPress?: () => void }): ReactElement {
  return onPress ? <Tap onPress={onPress} {...view} /> : <View {...view} aria-label={undefined} />;
}
