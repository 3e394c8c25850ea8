import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { bind, unbind, type BindingTarget } from '@/hotspot/devices/bindings';
import { cookies, type Cookie } from '@/routeros/menus/devices';
import { walledGarden, type GardenRule } from '@/routeros/menus/walled-garden';
import type { Action } from '@/ui/controls/button';
import type { IconName } from '@/ui/controls/icon';
import { showToast } from '@/ui/feedback/toast';
import { useAction } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';
import { DEVICES_KEY } from './device-data';

const ICONS = {
  bypassed: 'lock-open-variant-outline',
  blocked: 'cancel',
  unbind: 'delete-outline',
  forget: 'cookie-remove-outline',
  close: 'delete-outline',
} satisfies Record<string, IconName>;

type Job = keyof typeof ICONS;

export interface DeviceActions {
  error: unknown;
  /** `rule` is the one in force for it, if any. `comment` goes on the router's rule. */
  forDevice(target: BindingTarget, rule: string | undefined, name?: string, comment?: string): Action[];
  forget(cookie: Cookie): Action;
  close(rule: GardenRule, name: string): Action;
}

/** Each asks first, and reads the lists again afterwards, also when it failed part-way. */
export function useDeviceActions(): DeviceActions {
  const { t } = useTranslation('devices');
  const { run, router } = useConnection();
  const queries = useQueryClient();
  const confirm = useConfirm();
  const { start, busy, error } = useAction(async (job: Job, name: string, work: () => Promise<void>) => {
    const names = { name, router: router.name };
    const agreed = await confirm({
      title: t(`jobs.${job}.title`, names),
      text: t(`jobs.${job}.text`, names),
      confirm: t(`jobs.${job}.action`),
      danger: job !== 'bypassed',
    });
    if (!agreed) return;
    await work().finally(() => void queries.invalidateQueries({ queryKey: DEVICES_KEY }));
    showToast(t(`jobs.${job}.done`));
  });
  const action = (job: Job, name: string, work: () => Promise<void>): Action => ({
    label: t(`jobs.${job}.action`),
    icon: ICONS[job],
    kind: job === 'blocked' ? 'danger' : 'secondary',
    disabled: busy,
    onPress: () => start(job, name, work),
  });

  return {
    error,
    forDevice(target, rule, name, comment) {
      const address = target.macAddress || target.address;
      if (!address) return [];
      const called = name ? `${name} (${address})` : address;
      const changes = (['bypassed', 'blocked'] as const)
        .filter((type) => type !== rule)
        .map((type) => action(type, called, () => bind(run, target, type, comment)));
      return rule ? [...changes, action('unbind', called, () => unbind(run, target))] : changes;
    },
    forget: ({ id, macAddress }) => action('forget', macAddress, () => cookies.remove(run, id)),
    close: ({ id, traffic }, name) => action('close', name, () => walledGarden[traffic].remove(run, id)),
  };
}
