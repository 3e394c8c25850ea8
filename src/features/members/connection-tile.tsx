import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouterQuery } from '@/connection/use-router-query';
import { KINDS } from '@/hotspot/members/logins';
import type { LoginDetail } from '@/hotspot/members/logins/login-kind';
import type { Member } from '@/hotspot/members/member';
import { useFormat } from '@/ui/format/use-format';
import { Facts } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { PAGE_KEY } from './use-members';

/** By the router's `last-disconnect-reason`. */
const REASONS = {
  'peer-request': 'theirs',
  'hung-up': 'line',
  'port-error': 'line',
  'idle-timeout': 'timeout',
  'session-timeout': 'timeout',
  reboot: 'reboot',
  reset: 'ours',
  'nas-request': 'ours',
  'nas-error': 'ours',
} as const;

export function ConnectionTile({ member: { kind, login } }: { member: Member<LoginDetail> }): ReactNode {
  const { t } = useTranslation(['members', 'active']);
  const format = useFormat();
  const { name, lastLoggedOut, lastReason = '' } = login;
  const { data: links } = useRouterQuery({
    key: [...PAGE_KEY, 'links', kind, name],
    read: (run) => KINDS[kind].readLinks(run, name),
    pollSeconds: 10,
  });
  if (!links) return null;
  const reason = Object.hasOwn(REASONS, lastReason)
    ? t(`reasons.${REASONS[lastReason as keyof typeof REASONS]}`)
    : lastReason;
  return (
    <Tile title={t(links.length > 0 ? 'states.online' : 'offline')} style={{ flexGrow: 0 }}>
      {links.map(({ address, uptime, downloaded, uploaded }) => (
        <Facts
          key={address}
          facts={[
            [t('active:facts.address'), address],
            [t('active:facts.uptime'), format.duration(uptime)],
            [t('active:facts.downloaded'), format.bytes(downloaded)],
            [t('active:facts.uploaded'), format.bytes(uploaded)],
          ]}
        />
      ))}
      {lastLoggedOut !== undefined && (
        <Facts
          facts={[
            [t(links.length > 0 ? 'lastDropped' : 'lastSeen'), format.wallTime(lastLoggedOut)],
            [t('whyDropped'), reason],
          ]}
        />
      )}
    </Tile>
  );
}
