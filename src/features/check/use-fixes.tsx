import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useAccess } from '@/connection/use-access';
import { disable, disconnectAll, enable, freeFromDevice } from '@/hotspot/check/fixes';
import type { Reading } from '@/hotspot/check/lookup';
import { canAddTime } from '@/hotspot/check/top-up';
import { startsValidity } from '@/hotspot/comment/stamp';
import type { VoucherStatus } from '@/hotspot/voucher/status';
import type { Action } from '@/ui/controls/button';
import type { IconName } from '@/ui/controls/icon';
import { useAction } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';
import { ChangePlanSheet, RenewSheet } from './plan-sheets';
import { TopUpSheet } from './top-up-sheet';
import { useFix, type FixName } from './use-fix';

const AT_ONCE = { free: freeFromDevice, enable, disable, disconnect: disconnectAll };
const IN_SHEETS = ['addTime', 'addData', 'renew', 'changePlan'] as const;

const ICONS: Record<FixName, IconName> = {
  addTime: 'clock-plus-outline',
  addData: 'database-plus-outline',
  renew: 'autorenew',
  free: 'lock-open-variant-outline',
  changePlan: 'swap-horizontal',
  enable: 'check',
  disable: 'cancel',
  disconnect: 'wifi-off',
};

interface Fixes {
  /** Those that make sense for this voucher. */
  offered: (Action & { name: FixName })[];
  error: unknown;
  sheet: ReactNode;
}

export function useFixes({ user, sessions }: Reading, status: VoucherStatus, asked?: string): Fixes {
  const { t } = useTranslation('check');
  const { router } = useConnection();
  const { canWrite } = useAccess();
  const confirm = useConfirm();
  const fix = useFix();
  const focused = useIsFocused();

  const action = useAction(async (name: keyof typeof AT_ONCE) => {
    if (name === 'disable' || name === 'disconnect') {
      const names = { name: user.name, router: router.name };
      const question = { title: t(`confirm.${name}.title`, names), text: t(`confirm.${name}.text`, names) };
      if (!(await confirm({ ...question, confirm: t(`fix.${name}`), danger: true }))) return;
    }
    await fix(name, (run) => AT_ONCE[name](run, user));
  });

  const awaitsFirstLogin = startsValidity(user.comment) && !status.online && status.timeUsed === 0;
  const applies: Record<FixName, boolean> = {
    addTime: canAddTime(user),
    addData: user.dataLimit > 0,
    renew: status.stage === 'finished' || (status.stage === 'in-use' && !awaitsFirstLogin),
    free: user.macAddress !== '',
    changePlan: true,
    disconnect: sessions.length > 0,
    enable: user.disabled,
    disable: !user.disabled,
  };
  // A sheet keeps the user as it was when it opened, by which a second try knows that the first arrived.
  const [open, setOpen] = useState(() => {
    const name = IN_SHEETS.find((each) => each === asked && applies[each] && canWrite);
    return name && { name, shown: user };
  });
  const isAtOnce = (name: FixName): name is keyof typeof AT_ONCE => name in AT_ONCE;
  const offered = (Object.keys(applies) as FixName[])
    .filter((name) => applies[name])
    .map((name) => ({
      name,
      label: t(`fix.${name}`),
      icon: ICONS[name],
      disabled: !canWrite || action.busy,
      onPress: () => (isAtOnce(name) ? action.start(name) : setOpen({ name, shown: user })),
    }));

  function sheet(): ReactNode {
    // A sheet would cover the screen that one of its notices leads to.
    if (!open || !focused) return null;
    const props = { shown: open.shown, status, onClose: () => setOpen(undefined) };
    if (open.name === 'renew') return <RenewSheet {...props} />;
    return open.name === 'changePlan' ? (
      <ChangePlanSheet {...props} />
    ) : (
      <TopUpSheet {...props} name={open.name} />
    );
  }
  return { offered, error: action.error, sheet: sheet() };
}
