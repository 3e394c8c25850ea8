import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { devicesOf, rulesInForce } from '@/hotspot/devices/hosts';
import { cookies, hosts } from '@/routeros/menus/devices';
import { useFormat } from '@/ui/format/use-format';
import { useRouterQuery } from '../connection/use-router-query';
import { DEVICES_KEY, useBindings, useDeviceNames, useLeases } from './device-data';
import { ItemList, type SectionProps } from './item-list';
import { STATE_TONES } from './state-tones';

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
        devicesOf(all, rules).map(({ id, macAddress, address, state }) => {
          const name = names.get(macAddress);
          const rule = inForce.get(macAddress);
          return {
            key: id,
            macAddress,
            texts: [name, macAddress, address],
            badge: { label: t(`states.${state}`), tone: STATE_TONES[state] },
            actions: props.actions.forDevice({ macAddress, address: '' }, rule, name, rule ? '' : name),
          };
        })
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
        all.map(({ id, macAddress, address, name, inUse }) => {
          const rule = inForce.get(macAddress);
          return {
            key: id,
            macAddress,
            texts: [name, macAddress, address],
            badge: { label: t(inUse ? 'leaseInUse' : 'leaseIdle'), tone: inUse ? 'good' : 'neutral' },
            actions: props.actions.forDevice({ macAddress, address: '' }, rule, name, rule ? '' : name),
          };
        })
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
