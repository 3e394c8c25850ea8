import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { editedProfile, newProfile, type ProfileDraft } from '@/hotspot/profiles/changes';
import { toasts } from '@/platform/toast';
import { newProfileArgs, profileChanges, profiles, type Profile } from '@/routeros/menus/profiles';
import { useAction, type ActionState } from '@/ui/use-action';
import { useConnection } from '../connection/connection';
import { PROFILES_KEY } from '../connection/router-data';

export function useSaveProfile(
  opened: Profile | undefined,
  onSaved: () => void,
): ActionState<[ProfileDraft]> {
  const { t } = useTranslation(['profiles', 'common']);
  const { run } = useConnection();
  const queries = useQueryClient();
  return useAction(async (draft: ProfileDraft) => {
    if (opened)
      await profiles.set(run, opened.id, profileChanges(editedProfile(opened, opened, draft).fields));
    else await profiles.add(run, newProfileArgs(newProfile(draft).fields));
    await queries.invalidateQueries({ queryKey: PROFILES_KEY, refetchType: 'all' });
    toasts.show(t('common:saved'));
    onSaved();
  });
}
