import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useCounterMode } from '@/connection/counter-mode';
import { useAccess } from '@/connection/use-access';
import {
  allowOnEveryServer,
  disable,
  disconnectAll,
  enable,
  freeFromDevice,
  wouldStayFree,
} from '@/hotspot/check/fixes';
import type { Reading } from '@/hotspot/check/lookup';
import { canAddData, canAddTime } from '@/hotspot/check/top-up';
import type { VoucherStatus } from '@/hotspot/voucher/status';
import type { Profile } from '@/routeros/menus/profiles';
import type { Action } from '@/ui/controls/button';
import type { IconName } from '@/ui/controls/icon';
import { useAction } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';
import { FreeSheet } from './free-sheet';
import { ChangePlanSheet, RenewSheet } from './plan-sheets';
import { TopUpSheet } from './top-up-sheet';
import type { Fixer, FixName } from './use-fix';

const AT_ONCE = {
  free: freeFromDevice,
  anyServer: allowOnEveryServer,
  enable,
  disable,
  disconnect: disconnectAll,
};

const ICONS: Record<FixName, IconName> = {
  addTime: 'clock-plus-outline',
  addData: 'database-plus-outline',
  renew: 'autorenew',
  free: 'lock-open-variant-outline',
  anyServer: 'access-point-network',
  changePlan: 'swap-horizontal',
  enable: 'check',
  disable: 'cancel',
  disconnect: 'wifi-off',
};

/** Those that give nothing away without an entry in the books. */
const AT_COUNTER: readonly FixName[] = ['renew', 'free', 'disconnect'];

interface Fixes {
  /** Those that make sense for this voucher. */
  offered: (Action & { name: FixName })[];
  error: unknown;
  sheet: ReactNode;
}

interface Subject {
  reading: Reading;
  status: VoucherStatus;
  plan: Profile | undefined;
  /** The customer's MAC address, where that is known. */
  device: string | undefined;
  fix: Fixer;
  /** A fix whose sheet opens at once. */
  asked: string | undefined;
}

export function useFixes({ reading: { user, sessions }, status, plan, device, fix, asked }: Subject): Fixes {
  const { t } = useTranslation('check');
  const { router } = useConnection();
  const { canWrite } = useAccess();
  const atCounter = useCounterMode() !== undefined;
  const confirm = useConfirm();
  const focused = useIsFocused();

  // Where the plan's script will not tie the code again, the app does, if it knows to which device.
  const staysFree = plan !== undefined && wouldStayFree(user, plan);
  const nextDevice = staysFree && device !== user.macAddress ? device : undefined;
  const isAtOnce = (name: FixName): name is keyof typeof AT_ONCE =>
    name in AT_ONCE && !(name === 'free' && staysFree && !nextDevice);

  const action = useAction(async (name: keyof typeof AT_ONCE) => {
    if (name === 'disable' || name === 'disconnect') {
      const names = { name: user.name, router: router.name };
      const question = { title: t(`confirm.${name}.title`, names), text: t(`confirm.${name}.text`, names) };
      if (!(await confirm({ ...question, confirm: t(`fix.${name}`), danger: true }))) return;
    }
    await fix(name, (run) => AT_ONCE[name](run, user, nextDevice));
  });

  const applies: Record<FixName, boolean> = {
    addTime: canAddTime(user),
    addData: canAddData(user),
    renew: status.stage === 'finished' || (status.stage === 'in-use' && status.loggedIn),
    // Without a device to tie it to, its sheet changes the plan.
    free: user.macAddress !== '' && (!atCounter || isAtOnce('free')),
    anyServer: user.server !== '',
    changePlan: true,
    disconnect: sessions.length > 0,
    enable: user.disabled,
    disable: !user.disabled,
  };
  const names = (Object.keys(applies) as FixName[]).filter(
    (name) => applies[name] && (!atCounter || AT_COUNTER.includes(name)),
  );
  // A sheet keeps the user as it was when it opened, by which a second try knows that the first arrived.
  const [open, setOpen] = useState(() => {
    const name = names.find((each) => each === asked && !isAtOnce(each) && canWrite);
    return name && { name, shown: user };
  });
  const offered = names.map((name) => ({
    name,
    label: t(`fix.${name}`),
    icon: ICONS[name],
    disabled: !canWrite || action.busy,
    onPress: () => (isAtOnce(name) ? action.start(name) : setOpen({ name, shown: user })),
  }));

  function sheet(): ReactNode {
    // A sheet would cover the screen that one of its notices leads to.
    if (!open || !focused) return null;
    const { name, shown } = open;
    const props = { shown, status, fix, onClose: () => setOpen(undefined) };
    if (name === 'addTime' || name === 'addData') return <TopUpSheet {...props} name={name} />;
    if (name === 'free') return plan && <FreeSheet {...props} plan={plan} />;
    return name === 'renew' ? <RenewSheet {...props} /> : <ChangePlanSheet {...props} />;
  }
  return { offered, error: action.error, sheet: sheet() };
}
