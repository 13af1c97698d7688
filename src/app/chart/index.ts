import type { StackScreens } from '../routes';

export const chartScreens: StackScreens = {};
