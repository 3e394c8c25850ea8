import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/connection/query-view';
import { useProfiles } from '@/connection/router-data';
import { RouterScreen } from '@/connection/router-screen';
import type { Profile } from '@/routeros/menus/profiles';
import { failureText } from '@/ui/feedback/error-text';
import { EmptyState } from '@/ui/feedback/states';
import { ProfileForm } from './profile-form';

export function NewProfileScreen(): ReactNode {
  return <ProfileForm profile={undefined} />;
}

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation('profiles');
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const query = useProfiles();
  // A later reading must not change what is being typed, or what a save compares it with.
  const [opened, setOpened] = useState<Profile>();
  const found = query.data?.find(({ id }) => id === profileId);
  if (found && !opened) setOpened(found);
  if (opened) return <ProfileForm profile={opened} />;
  return (
    <RouterScreen title={t('editTitle')}>
      <QueryView query={query}>
        {() => <EmptyState icon="tag-off-outline" {...failureText({ kind: 'not-found' })} />}
      </QueryView>
    </RouterScreen>
  );
}
