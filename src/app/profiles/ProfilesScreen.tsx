import { memo, type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { Notice } from '@/components/Notice/Notice';
import { Screen } from '@/components/Screen/Screen';
import { SwipeList } from '@/components/SwipeList/SwipeList';
import { TextBox } from '@/components/TextBox/TextBox';
import { matchingName, MOST_WITHOUT_SEARCH } from '@/rules/profile';
import { useProfiles } from '@/state/profiles';
import type { Profile } from '@/types/profile';

import { useAppNavigation } from '../routes';
import { UnreadableNotice } from '../UnreadableNotice';
import { DeleteProfileDialog } from './DeleteProfileDialog';
import { ProfileRow } from './ProfileRow';
import { ProfilesActions } from './ProfilesActions';

/** After a save the list is out of sight, and must not hold up the chart. */
export function ProfilesScreen(): ReactElement {
  return <ProfileList profiles={useDeferredValue(useProfiles())} />;
}

const ProfileList = memo(function ProfileList({
  profiles,
}: {
  profiles: Profile[] | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [deleting, setDeleting] = useState<Profile>();
  const hasSearch = query !== '' || (profiles?.length ?? 0) > MOST_WITHOUT_SEARCH;

  return (
    <Screen title={t('common.tabs.profiles')} actions={<ProfilesActions />} scroll={false}>
      <UnreadableNotice />
      {hasSearch && (
        <TextBox
          label={t('profile.searchName')}
          placeholder={t('profile.searchName')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {profiles && (
        <SwipeList
          items={matchingName(profiles, query)}
          renderRow={(profile, unlessSwiped) => (
            <ProfileRow
              profile={profile}
              onOpen={unlessSwiped(() => navigation.navigate('Chart', { profileId: profile.id }))}
              onEdit={unlessSwiped(() =>
                navigation.navigate('EditProfile', { profileId: profile.id }),
              )}
            />
          )}
          deleteLabel={({ name }) => t('profile.deleteNamed', { name })}
          onDelete={setDeleting}
          empty={
            profiles.length > 0 ? (
              <Notice>{t('common.noMatch')}</Notice>
            ) : (
              <EmptyState
                icon="people-outline"
                title={t('profile.empty.title')}
                body={t('profile.empty.body')}
              >
                <Button
                  label={t('profile.add')}
                  onPress={() => navigation.navigate('NewProfile')}
                />
              </EmptyState>
            )
          }
        />
      )}
      {deleting && (
        <DeleteProfileDialog
          profile={deleting}
          onCancel={() => setDeleting(undefined)}
          onDeleted={() => setDeleting(undefined)}
        />
      )}
    </Screen>
  );
});
