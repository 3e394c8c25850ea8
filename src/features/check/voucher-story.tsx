import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useRouterQuery } from '@/connection/use-router-query';
import type { Reading } from '@/hotspot/check/lookup';
import { cautionsOf, firstLoginOf } from '@/hotspot/check/story';
import { isDeletedProfile } from '@/hotspot/users/user-list';
import type { Evidence } from '@/hotspot/voucher/evidence';
import { cookies } from '@/routeros/menus/devices';
import { ifAvailable } from '@/routeros/menus/menu';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { History, LogLines } from './story';
import { CHECK_KEY } from './use-lookup';

interface Props {
  reading: Reading;
  evidence: Evidence;
  deviceNames: ReadonlyMap<string, string>;
}

export function VoucherStory({ reading, evidence, deviceNames }: Props): ReactNode {
  const { user, sessions } = reading;
  const { t } = useTranslation('check');
  const format = useFormat();
  const go = useGo();
  const held =
    useRouterQuery({
      key: [...CHECK_KEY, 'cookies', user.name, user.macAddress, sessions.length],
      read: async (run) => (await ifAvailable(cookies.list(run, { user: user.name }))) ?? [],
    }).data ?? [];
  const sales = evidence.sales.salesOf(user.name);
  const cautions = cautionsOf(reading, evidence, held.length > 0);
  const firstLogin = firstLoginOf(reading, evidence);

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
        card={evidence.issued.get(user.name)}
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
