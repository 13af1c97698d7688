import type { StackScreens } from '../routes';
import { EditProfileScreen } from './EditProfileScreen';

export { ProfileForm } from './ProfileForm';
export { ProfilesScreen } from './ProfilesScreen';

export const profileScreens: StackScreens = { EditProfile: EditProfileScreen };
