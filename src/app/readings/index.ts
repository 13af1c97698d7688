import type { StackScreens } from '../routes';

export const readingScreens: StackScreens = {};
