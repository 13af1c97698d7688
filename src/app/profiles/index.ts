import type { StackScreens } from '../routes';
import { ProfileFormScreen } from './ProfileFormScreen';

export { ProfilesScreen } from './ProfilesScreen';

export const profileScreens: StackScreens = { ProfileForm: ProfileFormScreen };
