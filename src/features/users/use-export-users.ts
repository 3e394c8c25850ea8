import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useAccess } from '@/connection/use-access';
import { useRouterTarget } from '@/connection/use-router-target';
import { CSV_TYPE } from '@/hotspot/documents/csv';
import { readChosenUsers, usersCsv } from '@/hotspot/users/users-csv';
import { sharing } from '@/platform/share';
import type { HotspotUser } from '@/routeros/menus/users';
import { useAction, type ActionState } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';

export function useExportUsers(): ActionState<[readonly HotspotUser[]]> {
  const { t } = useTranslation('users');
  const { router } = useConnection();
  const target = useRouterTarget();
  const { canReadPasswords } = useAccess();
  const confirm = useConfirm();
  return useAction(async (users: readonly HotspotUser[]) => {
    if (!canReadPasswords && !(await confirm(t('export.noPasswords', { returnObjects: true })))) return;
    const content = await usersCsv(await readChosenUsers(target, users));
    await sharing.file({ name: `users-${router.name}.csv`, mimeType: CSV_TYPE, content });
  });
}
