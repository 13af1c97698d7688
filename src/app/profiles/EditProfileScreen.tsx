import type { ReactElement } from 'react';

import { useChart } from '@/state/profiles';

import { Missing } from '../Missing';
import type { RouteProps } from '../routes';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen({ route }: RouteProps<'EditProfile'>): ReactElement {
  const stored = useChart(route.params.profileId);
  return stored ? <ProfileForm editing={stored.profile} /> : <Missing record={stored} />;
}
