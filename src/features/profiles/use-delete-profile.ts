import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { PROFILES_KEY } from '@/connection/router-data';
import { useRouterTarget } from '@/connection/use-router-target';
import { deleteProfile } from '@/hotspot/profiles/delete-profile';
import type { Profile } from '@/routeros/menus/profiles';
import { ExplainedError } from '@/ui/feedback/error-text';
import { showToast } from '@/ui/feedback/toast';
import { useAction, type ActionState } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';

export function useDeleteProfile(onDeleted?: () => void): ActionState<[Profile]> {
  const { t } = useTranslation(['profiles', 'common']);
  const { router } = useConnection();
  const target = useRouterTarget();
  const queries = useQueryClient();
  const confirm = useConfirm();
  return useAction(async (profile: Profile) => {
    const { name } = profile;
    const agreed = await confirm({
      title: t('delete.title'),
      text: t('delete.text', { name, router: router.name }),
      confirm: t('common:delete'),
      danger: true,
    });
    if (!agreed) return;
    try {
      const outcome = await deleteProfile(target, profile);
      if (outcome.kind === 'in-use')
        throw new ExplainedError(t('delete.inUse', { name, count: outcome.users }));
      showToast(t('delete.done', { name }));
      onDeleted?.();
    } finally {
      void queries.invalidateQueries({ queryKey: PROFILES_KEY });
    }
  });
}
