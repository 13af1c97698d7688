import type { StackScreens } from '../routes';

export { ToolsScreen } from './ToolsScreen';

export const toolScreens: StackScreens = {};
