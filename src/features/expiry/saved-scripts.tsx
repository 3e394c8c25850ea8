import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useProfiles } from '@/connection/router-data';
import { useAccess } from '@/connection/use-access';
import { useRouterTarget } from '@/connection/use-router-target';
import { ALL_BUT_USERS } from '@/connection/user-table';
import { restoreCopy } from '@/hotspot/expiry/script-copies';
import { scriptOwner } from '@/hotspot/scripts/script-owner';
import { scriptCopies, type ScriptCopy } from '@/storage/tables/expiry';
import { showToast } from '@/ui/feedback/toast';
import { useFormat } from '@/ui/format/use-format';
import { useRecords } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { Text } from '@/ui/text';
import { CodeBlock } from '@/ui/text/code-block';

function CopySheet({ copy, onClose }: { copy: ScriptCopy; onClose: () => void }): ReactNode {
  const { t } = useTranslation('expiry');
  const target = useRouterTarget();
  const queries = useQueryClient();
  const { canWrite } = useAccess();
  const allProfiles = useProfiles().data;
  const profile = allProfiles?.find(({ name }) => name === copy.profileName);
  const renamed = allProfiles && !profile;
  const newer = profile && scriptOwner(profile) === 'newer';
  const names = { name: copy.profileName, router: useConnection().router.name };
  const restore = useAction(async () => {
    await restoreCopy(target, copy).finally(() => void queries.invalidateQueries(ALL_BUT_USERS));
    showToast(t('copies.restored'));
    onClose();
  });
  return (
    <WorkSheet
      title={copy.profileName}
      work={restore}
      button={{ kind: 'danger', label: t('copies.restore'), disabled: !canWrite || renamed || newer }}
      onClose={onClose}
    >
      <Text>{t(renamed ? 'copies.renamed' : 'copies.warning', names)}</Text>
      {copy.onLogin !== undefined && (
        <>
          <Text kind="heading">{t('copies.onLogin')}</Text>
          <CodeBlock lines={[copy.onLogin]} />
        </>
      )}
      {copy.monitor && (
        <>
          <Text kind="heading">{t('copies.monitor')}</Text>
          <CodeBlock lines={[copy.monitor.script]} />
        </>
      )}
    </WorkSheet>
  );
}

export function SavedScripts(): ReactNode {
  const { t } = useTranslation('expiry');
  const format = useFormat();
  const copies = useRecords(scriptCopies, useConnection().router.id);
  const [open, setOpen] = useState<ScriptCopy>();
  const newestFirst = [...copies].sort((one, other) => other.savedAt - one.savedAt);
  return (
    <>
      {copies.length > 0 && (
        <Tile flush title={t('copies.title')} style={{ flexGrow: 0 }}>
          {newestFirst.map((copy) => (
            <ListRow
              key={copy.id}
              icon="script-text-outline"
              title={copy.profileName}
              subtitle={t('copies.savedAt', { time: format.phoneTime(copy.savedAt) })}
              onPress={() => setOpen(copy)}
            />
          ))}
        </Tile>
      )}
      {open && <CopySheet copy={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
