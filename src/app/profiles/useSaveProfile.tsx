import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog/Dialog';
import { changesChart } from '@/rules/profile';
import { newId } from '@/services/ids';
import { useChange } from '@/state/database';
import { chartQuery, saveProfile } from '@/state/profiles';
import { useGeneration, useReading } from '@/state/readings/hooks';
import { birthOf, type Profile, type ProfileFields } from '@/types/profile';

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
  const queryClient = useQueryClient();
  const saving = useChange(async (db, fields: ProfileFields) => {
    await saveProfile(db, { id, fields, now: new Date() });
    // With its record in hand, the chart's screen is whole in its first frame.
    await queryClient.prefetchQuery(chartQuery(db, id));
    navigation.popTo('Chart', { profileId: id });
  });
  const [unconfirmed, setUnconfirmed] = useState<ProfileFields>();
  const hasReading = Boolean(useReading(id));
  const { isPending: isBeingRead } = useGeneration(id);

  function store(fields: ProfileFields): void {
    setUnconfirmed(undefined);
    saving.mutate(fields);
  }

  const clearsReading = (fields: ProfileFields): boolean =>
    editing !== undefined &&
    (hasReading || isBeingRead) &&
    changesChart(birthOf(editing), birthOf(fields));

  return {
    save: (fields) => (clearsReading(fields) ? setUnconfirmed(fields) : store(fields)),
    isSaving: saving.isPending,
    error: errorText(t, saving.error),
    warning: unconfirmed && (
      <Dialog
        title={t('reading.clear.title')}
        body={t('reading.clear.body')}
        confirm={{
          kind: 'danger',
          label: t('reading.clear.confirm'),
          onPress: () => store(unconfirmed),
        }}
        onCancel={() => setUnconfirmed(undefined)}
      />
    ),
  };
}
