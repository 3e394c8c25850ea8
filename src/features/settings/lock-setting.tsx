import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { unlock } from '@/platform/unlock';
import { changeSettings } from '@/storage/change-settings';
import { Toggle } from '@/ui/forms/toggle';
import { ErrorNotice } from '@/ui/notice';
import { useSettings, useStorage } from '@/ui/stored';
import { useAction } from '@/ui/use-action';
import { requireOwner } from '../lock/require-owner';

export function LockSetting(): ReactNode {
  const { t } = useTranslation('settings');
  const storage = useStorage();
  const { appLock } = useSettings();
  // Turning it on asks too, which proves that it can be opened again.
  const turn = useAction(async (on: boolean) => {
    await requireOwner();
    await changeSettings(storage, () => ({ appLock: on }));
  });
  return (
    <>
      <Toggle
        label={t('lock.label')}
        hint={t(unlock.supported ? 'lock.hint' : 'lock.phoneOnly')}
        disabled={!unlock.supported}
        value={appLock && unlock.supported}
        onChange={turn.start}
      />
      <ErrorNotice error={turn.error} />
    </>
  );
}
