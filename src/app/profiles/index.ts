import type { StackScreens } from '../routes';

export { ProfilesScreen } from './ProfilesScreen';

export const profileScreens: StackScreens = {};
