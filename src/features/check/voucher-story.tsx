import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reading } from '@/hotspot/diagnosis/lookup';
import type { Card } from '@/hotspot/diagnosis/past';
import { cautionsOf, firstLoginOf } from '@/hotspot/diagnosis/story';
import { isDeletedProfile } from '@/hotspot/users/user-list';
import { cookies } from '@/routeros/menus/devices';
import { ifAvailable } from '@/routeros/menus/menu';
import type { Profile } from '@/routeros/menus/profiles';
import { resource } from '@/routeros/menus/resource';
import { sightings } from '@/storage/tables/sightings';
import { useFormat } from '@/ui/format/use-format';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { useRecord } from '@/ui/stored';
import { Tile } from '@/ui/tile';
import { useConnection, useGo } from '../connection/connection';
import { useRouterQuery } from '../connection/use-router-query';
import { History, LogLines } from './story';
import { CHECK_KEY } from './use-lookup';
import { useNewSales, useSalesOf } from './use-records';

interface Props {
  reading: Reading;
  allProfiles: readonly Profile[];
  card: Card | undefined;
  deviceNames: ReadonlyMap<string, string>;
}

export function VoucherStory({ reading, allProfiles, card, deviceNames }: Props): ReactNode {
  const { user, sessions } = reading;
  const { t } = useTranslation('check');
  const format = useFormat();
  const go = useGo();
  const { uptime: routerUptime, held = [] } =
    useRouterQuery({
      key: [...CHECK_KEY, 'evidence', user.name, user.macAddress, sessions.length],
      read: async (run) => ({
        uptime: (await resource.only(run)).uptime,
        held: await ifAvailable(cookies.list(run, { user: user.name })),
      }),
    }).data ?? {};
  useNewSales();
  const sales = useSalesOf(user.name) ?? [];
  const seen = useRecord(sightings, { routerId: useConnection().router.id });
  const sighting = seen?.find((each) => each.user === user.name);
  const cautions = cautionsOf(reading, allProfiles, {
    sales,
    routerUptime,
    hasCookie: held.length > 0,
    sighting,
  });
  const firstLogin = firstLoginOf(reading, allProfiles, sales);

  const devices = new Set([...sessions, user, ...held, ...sales].map(({ macAddress }) => macAddress));
  devices.delete('');
  function roleOf(device: string): string {
    const session = sessions.find(({ macAddress }) => macAddress === device);
    const seen = session
      ? t('devices.online', { address: session.address, time: format.duration(session.uptime) })
      : t('devices.offline');
    return [deviceNames.get(device), device === user.macAddress && t('devices.tied'), seen]
      .filter(Boolean)
      .join(' · ');
  }

  const toExpiry = [{ label: t('caution.open'), onPress: () => go.push('expiry') }];
  return (
    <>
      {cautions.map((caution) => (
        <Notice
          key={caution}
          tone="warning"
          {...t(`caution.${caution}`, { returnObjects: true })}
          actions={caution === 'never-stamped' ? toExpiry : []}
        />
      ))}
      <History
        comment={user.comment}
        card={card}
        sales={sales}
        firstLogin={firstLogin}
        present={[
          [t('story.plan'), isDeletedProfile(user.profile) ? t('deletedPlan') : user.profile],
          [t('story.server'), user.server],
        ]}
      />
      {devices.size > 0 && (
        <Tile flush title={t('devices.title')} style={{ flexGrow: 0 }}>
          {[...devices].map((device) => (
            <ListRow key={device} icon="cellphone" title={device} subtitle={roleOf(device)} />
          ))}
        </Tile>
      )}
      <LogLines name={user.name} />
    </>
  );
}
