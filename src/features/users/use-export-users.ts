import { useTranslation } from 'react-i18next';
import { CSV_TYPE } from '@/hotspot/documents/csv';
import { readChosenUsers, usersCsv } from '@/hotspot/users/users-csv';
import { sharing } from '@/platform/share';
import type { HotspotUser } from '@/routeros/menus/users';
import { useConfirm } from '@/ui/confirm';
import { useAction, type ActionState } from '@/ui/hooks/use-action';
import { useConnection } from '../connection/connection';
import { useAccess } from '../connection/use-access';

export function useExportUsers(): ActionState<[readonly HotspotUser[]]> {
  const { t } = useTranslation('users');
  const { run, router } = useConnection();
  const { canReadPasswords } = useAccess();
  const confirm = useConfirm();
  return useAction(async (users: readonly HotspotUser[]) => {
    if (!canReadPasswords && !(await confirm(t('export.noPasswords', { returnObjects: true })))) return;
    const content = await usersCsv(await readChosenUsers(run, users));
    await sharing.file({ name: `users-${router.name}.csv`, mimeType: CSV_TYPE, content });
  });
}
