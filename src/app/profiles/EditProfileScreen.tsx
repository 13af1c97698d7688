import type { ReactElement } from 'react';

import { useChart } from '@/state/profiles';

import { Missing } from '../Missing';
import type { RouteProps } from '../routes';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen({ route }: RouteProps<'EditProfile'>): ReactElement {
  const charted = useChart(route.params.profileId);
  return charted ? <ProfileForm editing={charted} /> : <Missing record={charted} />;
}
