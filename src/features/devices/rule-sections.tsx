import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouterQuery } from '@/connection/use-router-query';
import { listGarden } from '@/hotspot/devices/garden';
import { DEVICES_KEY, useBindings, useDeviceNames } from './device-data';
import { ItemList, type SectionProps } from './item-list';
import { stateBadge } from './state-badge';

export function BindingsSection(props: SectionProps): ReactNode {
  const { t } = useTranslation('devices');
  const query = useBindings();
  const names = useDeviceNames({ enabled: query.isSuccess });
  return (
    <ItemList
      {...props}
      query={query}
      empty={{ icon: 'lock-open-variant-outline', ...t('empty.bindings', { returnObjects: true }) }}
      items={(all) =>
        all.map((rule) => {
          const state = rule.disabled ? 'disabled' : rule.type;
          const name = rule.comment || names.get(rule.macAddress);
          return {
            key: rule.id,
            macAddress: rule.macAddress,
            texts: [name, rule.macAddress, rule.address || (rule.macAddress ? '' : t('anywhere'))],
            badge: stateBadge(t, state),
            actions: props.actions.forDevice(rule, state, name),
          };
        })
      }
    />
  );
}

export function GardenSection(props: SectionProps): ReactNode {
  const { t } = useTranslation('devices');
  const query = useRouterQuery({ key: [...DEVICES_KEY, 'garden'], read: listGarden });
  return (
    <ItemList
      {...props}
      query={query}
      empty={{ icon: 'web', ...t('empty.garden', { returnObjects: true }) }}
      items={(all) =>
        all.map((rule) => {
          const state = rule.disabled ? 'disabled' : rule.allows ? 'allowed' : 'blocked';
          const name = rule.destination || t('anywhere');
          return {
            key: `${rule.traffic} ${rule.id}`,
            texts: [name, t(`traffic.${rule.traffic}`), rule.conditions, rule.comment],
            badge: stateBadge(t, state),
            actions: [props.actions.close(rule, name)],
          };
        })
      }
    />
  );
}
