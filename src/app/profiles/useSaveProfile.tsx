import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { newId } from '@/services/ids';
import { useChange } from '@/state/database';
import { saveProfile } from '@/state/profiles';
import type { Profile, ProfileFields } from '@/types/profile';

import { errorText } from '../errorText';
import { useAppNavigation } from '../routes';

interface ProfileSaving {
  /** Stores the profile and opens its chart. */
  save: (fields: ProfileFields) => void;
  isSaving: boolean;
  error?: string;
  /** A question that must be answered before the save goes on. */
  warning?: ReactNode;
}

export function useSaveProfile(editing: Profile | undefined): ProfileSaving {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [id] = useState(() => editing?.id ?? newId());
  const saving = useChange(saveProfile);

  return {
    save: (fields) =>
      saving.mutate(
        { id, fields, now: new Date() },
        { onSuccess: () => navigation.popTo('Chart', { profileId: id }) },
      ),
    isSaving: saving.isPending,
    error: errorText(t, saving.error),
  };
}
