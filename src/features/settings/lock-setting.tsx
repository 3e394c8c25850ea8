import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { unlock } from '@/platform/unlock';
import { changeSettings } from '@/storage/change-settings';
import { ErrorNotice } from '@/ui/feedback/notice';
import { FieldFrame } from '@/ui/forms/input';
import { Toggle } from '@/ui/forms/toggle';
import { useSettings, useStorage } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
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
  if (!unlock.supported)
    return (
      <FieldFrame label={t('lock.label')} hint={t('lock.phoneOnly')}>
        {null}
      </FieldFrame>
    );
  return (
    <>
      <Toggle label={t('lock.label')} hint={t('lock.hint')} value={appLock} onChange={turn.start} />
      <ErrorNotice error={turn.error} />
    </>
  );
}
