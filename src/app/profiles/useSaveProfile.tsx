import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog/Dialog';
import { changesChart } from '@/rules/profile';
import { newId } from '@/services/ids';
import { useChange } from '@/state/database';
import {
  chartQuery,
  dropQuickChart,
  holdQuickChart,
  saveProfile,
  useChart,
} from '@/state/profiles';
import { useGeneration, useReading } from '@/state/readings/hooks';
import { birthOf, type Profile, type ProfileFields } from '@/types/profile';

import { errorText } from '../errorText';

interface ProfileSaving {
  /** Stores the profile, or only holds it as a quick chart. By default it stays what it is. */
  save: (fields: ProfileFields, how?: { isQuick: boolean }) => void;
  isSaving: boolean;
  error?: string;
  /** A question that must be answered before the save goes on. */
  warning?: ReactNode;
}

export function useSaveProfile(
  editing: Profile | undefined,
  onSaved?: (profileId: string) => void,
): ProfileSaving {
  const { t } = useTranslation();
  const [id] = useState(() => editing?.id ?? newId());
  const queryClient = useQueryClient();
  const isUnsaved = useChart(id)?.isUnsaved ?? false;
  const saving = useChange(async (db, fields: ProfileFields) => {
    await saveProfile(db, { id, fields, now: new Date() });
    // With its record in hand, the chart's screen is whole in its first frame.
    await queryClient.prefetchQuery(chartQuery(db, id));
    dropQuickChart(queryClient, id);
    onSaved?.(id);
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
    save(fields, { isQuick } = { isQuick: isUnsaved }) {
      if (!isQuick) return clearsReading(fields) ? setUnconfirmed(fields) : store(fields);
      holdQuickChart(queryClient, { id, fields, now: new Date() });
      onSaved?.(id);
    },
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
