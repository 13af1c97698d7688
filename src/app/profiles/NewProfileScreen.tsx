import type { ReactElement } from 'react';

import { ProfileForm } from './ProfileForm';

export function NewProfileScreen(): ReactElement {
  return <ProfileForm />;
}
