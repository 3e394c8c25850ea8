import { router as navigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moveToOwnAccount } from '@/hotspot/securing/own-account';
import type { SavedRouter } from '@/storage/tables/routers';
import { Button } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { useAction } from '@/ui/hooks/use-action';
import { Screen } from '@/ui/screen';
import { AdministratorFields, FACTORY_LOGIN } from './administrator-fields';
import { useDevice } from './use-device';

/** The password that the app made is gone, and no person ever knew it. */
export function NewPasswordScreen({ router }: { router: SavedRouter }): ReactNode {
  const { t } = useTranslation(['securing', 'connection']);
  const device = useDevice(router.id);
  const [login, setLogin] = useState(FACTORY_LOGIN);
  const renew = useAction(() => moveToOwnAccount(device, login));
  const edit = { label: t('connection:editRouter'), onPress: () => navigation.push(`/routers/${router.id}`) };
  return (
    <Screen
      title={router.name}
      footer={
        <Button
          grow
          kind="primary"
          label={t('connection:password.connect')}
          busy={renew.busy}
          onPress={renew.start}
        />
      }
    >
      <Notice icon="key-outline" title={t('administrator.title')} text={t('lostPassword')} />
      <AdministratorFields login={login} onChange={setLogin} onSubmit={renew.start} />
      <ErrorNotice error={renew.error} actions={[edit]} />
    </Screen>
  );
}
