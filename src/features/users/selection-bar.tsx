import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useProfiles } from '@/connection/router-data';
import { useAccess } from '@/connection/use-access';
import type { BulkFields } from '@/hotspot/users/change-users';
import { countLeftToRepair, countLosingExpiry } from '@/hotspot/users/expiry-risks';
import type { Profile } from '@/routeros/menus/profiles';
import type { HotspotUser } from '@/routeros/menus/users';
import { Button, type Action } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { OptionSheet } from '@/ui/forms/select';
import { Column, Row } from '@/ui/layout';
import { ActionSheet } from '@/ui/overlays/action-menu';
import { useConfirm } from '@/ui/overlays/confirm';
import { usePrint } from '../printing/use-print';
import { useNameList } from './name-list';
import type { BulkActions } from './use-bulk-actions';
import { useConfirmDelete } from './use-confirm-delete';
import { useExportUsers } from './use-export-users';

/** What can be done with the selected users. */
export function SelectionBar({
  chosen,
  bulk,
}: {
  chosen: readonly HotspotUser[];
  bulk: BulkActions;
}): ReactNode {
  const { t } = useTranslation(['users', 'common', 'printing', 'expiry']);
  const { router } = useConnection();
  const { canWrite } = useAccess();
  const allProfiles = useProfiles().data ?? [];
  const confirm = useConfirm();
  const confirmDelete = useConfirmDelete();
  const exporting = useExportUsers();
  const print = usePrint();
  const nameList = useNameList();
  const [open, setOpen] = useState<'actions' | 'profiles'>();
  const count = chosen.length;

  async function change(
    fields: BulkFields,
    what: 'enable' | 'disable' | 'move',
    warning?: string,
  ): Promise<void> {
    const text = t(what === 'disable' ? 'change.disable.text' : 'change.text', {
      names: nameList(chosen),
      router: router.name,
    });
    const agreed = await confirm({
      title: t(`change.${what}.title`, { count, profile: fields.profile }),
      text: warning ? `${warning}\n\n${text}` : text,
      confirm: t(`change.${what}.verb`),
      danger: warning !== undefined,
    });
    if (agreed) bulk.start({ kind: 'change', fields }, chosen);
  }

  function move(profile: Profile): void {
    const losing = countLosingExpiry(chosen, profile, allProfiles);
    const warnings = [
      losing > 0 && t('change.move.stopsExpiry', { count: losing }),
      countLeftToRepair(chosen, profile, allProfiles) > 0 && t('expiry:leftToRepair'),
    ];
    void change({ profile: profile.name }, 'move', warnings.filter(Boolean).join(' ') || undefined);
  }

  const writes: Action[] = [
    {
      label: t('change.enable.verb'),
      icon: 'check-circle-outline',
      onPress: () => void change({ disabled: false }, 'enable'),
    },
    {
      label: t('change.disable.verb'),
      icon: 'cancel',
      onPress: () => void change({ disabled: true }, 'disable'),
    },
    { label: t('change.move.verb'), icon: 'swap-horizontal', onPress: () => setOpen('profiles') },
  ];
  return (
    <Column grow gap="sm">
      <ErrorNotice error={exporting.error} />
      <Row wrap>
        <Button
          grow
          kind="danger"
          icon="trash-can-outline"
          label={t('common:delete')}
          disabled={count === 0 || !canWrite}
          onPress={() =>
            void confirmDelete(chosen).then((agreed) => agreed && bulk.start({ kind: 'delete' }, chosen))
          }
        />
        <Button
          grow
          label={t('common:moreActions')}
          disabled={count === 0}
          busy={exporting.busy}
          onPress={() => setOpen('actions')}
        />
      </Row>
      {open === 'actions' && (
        <ActionSheet
          title={t('selection.count', { count })}
          actions={[
            ...writes.map((action) => ({ ...action, disabled: !canWrite })),
            {
              label: t('printing:print'),
              icon: 'printer',
              onPress: () => print({ users: chosen }),
            },
            {
              label: t('export.csv'),
              icon: 'file-delimited-outline',
              onPress: () => exporting.start(chosen),
            },
          ]}
          onClose={() => setOpen(undefined)}
        />
      )}
      {open === 'profiles' && (
        <OptionSheet
          label={t('change.move.verb')}
          options={allProfiles.map(({ id, name }) => ({ value: id, label: name }))}
          value={undefined}
          onChange={(chosenId) => allProfiles.filter(({ id }) => id === chosenId).forEach(move)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Column>
  );
}
