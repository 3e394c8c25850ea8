import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouterQuery } from '@/connection/use-router-query';
import { devicesOf, rulesInForce } from '@/hotspot/devices/hosts';
import { cookies, hosts } from '@/routeros/menus/devices';
import { useFormat } from '@/ui/format/use-format';
import { DEVICES_KEY, useBindings, useDeviceNames, useLeases } from './device-data';
import { ItemList, type Item, type SectionProps } from './item-list';
import { stateBadge } from './state-badge';
import type { DeviceActions } from './use-device-actions';

interface SeenDevice {
  id: string;
  macAddress: string;
  address: string;
  name: string | undefined;
}

/** A device's first rule takes the device's name as its comment. */
function deviceItem(
  { id, macAddress, address, name }: SeenDevice,
  inForce: ReadonlyMap<string, string>,
  actions: DeviceActions,
): Item {
  const rule = inForce.get(macAddress);
  return {
    key: id,
    macAddress,
    texts: [name, macAddress, address],
    actions: actions.forDevice({ macAddress, address: '' }, rule, name, rule ? '' : name),
  };
}

export function HostsSection(props: SectionProps): ReactNode {
  const { t } = useTranslation('devices');
  const query = useRouterQuery({ key: [...DEVICES_KEY, 'hosts'], read: hosts.list });
  const rules = useBindings().data ?? [];
  const names = useDeviceNames({ enabled: query.isSuccess });
  const inForce = rulesInForce(rules);
  return (
    <ItemList
      {...props}
      query={query}
      empty={{ icon: 'devices', ...t('empty.hosts', { returnObjects: true }) }}
      items={(all) =>
        devicesOf(all, rules).map(({ id, macAddress, address, state }) => ({
          ...deviceItem({ id, macAddress, address, name: names.get(macAddress) }, inForce, props.actions),
          badge: stateBadge(t, state),
        }))
      }
    />
  );
}

export function LeasesSection(props: SectionProps): ReactNode {
  const { t } = useTranslation('devices');
  const query = useLeases();
  const inForce = rulesInForce(useBindings().data ?? []);
  return (
    <ItemList
      {...props}
      query={query}
      empty={{ icon: 'ip-network-outline', ...t('empty.leases', { returnObjects: true }) }}
      items={(all) =>
        all.map((lease) => ({
          ...deviceItem(lease, inForce, props.actions),
          badge: {
            label: t(lease.inUse ? 'leaseInUse' : 'leaseIdle'),
            tone: lease.inUse ? 'good' : 'neutral',
          },
        }))
      }
    />
  );
}

export function CookiesSection(props: SectionProps): ReactNode {
  const { t } = useTranslation('devices');
  const format = useFormat();
  const query = useRouterQuery({ key: [...DEVICES_KEY, 'cookies'], read: cookies.list });
  const names = useDeviceNames({ enabled: query.isSuccess });
  return (
    <ItemList
      {...props}
      query={query}
      empty={{ icon: 'cookie-outline', ...t('empty.cookies', { returnObjects: true }) }}
      items={(all) =>
        all.map((cookie) => ({
          key: cookie.id,
          macAddress: cookie.macAddress,
          texts: [cookie.user, names.get(cookie.macAddress), cookie.macAddress],
          badge: cookie.expiresIn
            ? { label: t('cookieLeft', { time: format.duration(cookie.expiresIn) }) }
            : undefined,
          actions: [props.actions.forget(cookie)],
        }))
      }
    />
  );
}
