import type { ComponentType } from 'react';
import { Text, View as NativeView } from 'react-native';

import type { BareTextProps, ViewProps } from './types';

export type * from './types';

export const View: ComponentType<ViewProps> = NativeView;

/** Text with none of the app's sizes or colours. */
export const BareText: ComponentType<BareTextProps> = Text;
