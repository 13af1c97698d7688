import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { DateEntry } from '@/components/DateEntry/DateEntry';
import { Notice } from '@/components/Notice/Notice';
import { Screen } from '@/components/Screen/Screen';
import { languageOf } from '@/i18n/instance';
import {
  draftOfProfile,
  editDraft,
  newDraft,
  type ProfileDraft,
  reviewDraft,
} from '@/rules/profileDraft';
import { useSettings } from '@/state/settings';
import type { Profile, ProfileFields } from '@/types/profile';

import { BirthChecks } from './BirthChecks';
import { DeleteProfileButton } from './DeleteProfileButton';
import { DiscardGuard } from './DiscardGuard';
import { PersonFields } from './PersonFields';
import { PlaceFields } from './PlaceFields';
import { TimeFields } from './TimeFields';
import { useSaveProfile } from './useSaveProfile';

/** Where the year list opens: most living people's years are within a flick of it. */
const TYPICAL_BIRTH_YEAR = 1980;

interface ProfileFormProps {
  editing?: Profile;
}

export function ProfileForm({ editing }: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const { lastPlaceId = languageOf(t) === 'zh-Hans' ? 'mainland-china' : 'taiwan' } = useSettings();
  const [start] = useState(() => (editing ? draftOfProfile(editing) : newDraft(lastPlaceId)));
  const [draft, setDraft] = useState(start);
  const [hasTried, setHasTried] = useState(false);
  const page = useRef<ScrollView>(null);
  const dateTop = useRef(0);
  const { save, isSaving, error, warning } = useSaveProfile(editing);

  const { problems, moment, fields } = useMemo(() => reviewDraft(draft), [draft]);
  const shownFor = useRef(JSON.stringify(moment));
  const form = {
    draft,
    problems: hasTried ? problems : { solarTime: problems.solarTime },
    onChange: (changed: Partial<ProfileDraft>) => setDraft((now) => editDraft(now, changed)),
  };

  function showChecks(): void {
    const asked = JSON.stringify(moment);
    if (asked !== shownFor.current) page.current?.scrollToEnd();
    shownFor.current = asked;
  }

  function submit(): void {
    Keyboard.dismiss();
    if (fields) return save(fields);
    setHasTried(true);
    if (problems.name ?? problems.gender) page.current?.scrollTo({ y: 0 });
    else if (problems.date) page.current?.scrollTo({ y: dateTop.current });
    else page.current?.scrollToEnd();
  }

  return (
    <Screen
      title={t(editing ? 'profile.edit' : 'profile.add')}
      actions={editing && <DeleteProfileButton profile={editing} />}
      scrollRef={page}
      footer={
        <>
          <Notice kind="error">{error}</Notice>
          <Button label={t('profile.save')} busy={isSaving} onPress={submit} />
        </>
      }
    >
      <Card>
        <PersonFields {...form} />
      </Card>
      <Card onLayout={({ nativeEvent }) => (dateTop.current = nativeEvent.layout.y)}>
        <DateEntry
          label={t('profile.birthDate')}
          value={draft.date}
          startYear={TYPICAL_BIRTH_YEAR}
          isRequired={hasTried}
          onChange={(date) => form.onChange({ date })}
        />
      </Card>
      <Card>
        <TimeFields {...form} />
        <PlaceFields {...form} />
      </Card>
      {moment && <BirthChecks moment={moment} onChange={form.onChange} onAppear={showChecks} />}

      {warning}
      <DiscardGuard hasChanges={JSON.stringify(draft) !== JSON.stringify(start)} />
    </Screen>
  );
}
