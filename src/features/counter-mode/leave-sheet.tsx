import { router as navigation } from 'expo-router';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { visitRouter } from '@/connection/handles/saved-handle';
import { LockContext } from '@/connection/lock/lock-context';
import { useRouterTarget } from '@/connection/use-router-target';
import { forgetPin, leaveWithPin } from '@/hotspot/counter/counter-mode';
import { failedWith } from '@/routeros/failure';
import { resource } from '@/routeros/menus/resource';
import { Button } from '@/ui/controls/button';
import { ExplainedError } from '@/ui/feedback/error-text';
import { useFormat } from '@/ui/format/use-format';
import { FieldFrame, Input } from '@/ui/forms/input';
import { useAction } from '@/ui/hooks/use-action';
import { useNoScreenshots } from '@/ui/hooks/use-no-screenshots';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { readPin, SECRET_FIELD } from './rules';

export function LeaveSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('counter');
  const format = useFormat();
  const { router, isDemo } = useConnection();
  const target = useRouterTarget();
  const lock = useContext(LockContext);
  const [forgot, setForgot] = useState(false);
  const [typed, setTyped] = useState('');
  useNoScreenshots();

  async function withPin(): Promise<void> {
    const result = await leaveWithPin(target, readPin(typed));
    if (result === 'left') return;
    throw new ExplainedError(
      result === 'wrong' ? t('leave.wrong') : t('leave.wait', { time: format.duration(result.wait) }),
    );
  }

  /** The router is the judge: after a reload, the password that a browser holds is whatever was typed last. */
  async function withPassword(): Promise<void> {
    const visit = visitRouter(router, typed, lock, target.storage);
    try {
      await resource.only(visit.run);
    } catch (error) {
      throw failedWith(error, 'unauthorized') ? new ExplainedError(t('forgot.refused')) : error;
    } finally {
      visit.close();
    }
    await forgetPin(target);
  }

  const leave = useAction(async () => {
    await (forgot ? withPassword() : withPin()).finally(() => setTyped(''));
    navigation.dismissTo(`/router/${router.id}/dashboard`);
  });
  function askForPassword(): void {
    setForgot(true);
    setTyped('');
    leave.dismissError();
  }

  const label = t(forgot ? 'forgot.label' : 'pin.label');
  return (
    <WorkSheet
      title={t('leave.title')}
      work={leave}
      button={{ kind: 'primary', label: t('leave.button') }}
      onClose={onClose}
    >
      <FieldFrame label={label} hint={forgot ? t('forgot.hint', { username: router.username }) : undefined}>
        <Input
          {...SECRET_FIELD}
          key={label}
          autoFocus
          label={label}
          inputMode={forgot ? 'text' : 'numeric'}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => leave.start()}
        />
      </FieldFrame>
      {!forgot && !isDemo && <Button kind="quiet" label={t('forgot.open')} onPress={askForPassword} />}
    </WorkSheet>
  );
}
