import { router as navigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useGo } from '@/connection/connection';
import { RouterScreen } from '@/connection/router-screen';
import type { IconName } from '@/ui/controls/icon';
import { Grid } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { useReadMembersAhead } from '../members/use-members';
import { SecureRow } from '../securing/secure-row';

const SELLING = {
  sales: 'cash-multiple',
  members: 'home-account',
  till: 'cash-register',
  counter: 'account-lock-outline',
  batches: 'ticket-outline',
  sellers: 'account-cash-outline',
  profiles: 'tag-multiple-outline',
  site: 'storefront-outline',
  'login-page': 'cellphone-wireless',
} satisfies Record<string, IconName>;

const UPKEEP = {
  devices: 'devices',
  expiry: 'timer-check-outline',
  setup: 'clipboard-check-outline',
  import: 'file-import-outline',
  'clear-sales': 'broom',
  test: 'stethoscope',
} satisfies Record<string, IconName>;

type Page = keyof typeof SELLING | keyof typeof UPKEEP;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation(['more', 'connection']);
  const { router, isDemo } = useConnection();
  const go = useGo();
  const readMembers = useReadMembersAhead();
  function open(page: string): void {
    if (page === 'members') readMembers();
    go.push(page);
  }
  const row = (
    name: Page | 'edit' | 'backup' | 'settings',
    icon: IconName,
    onPress: () => void,
  ): ReactNode => (
    <ListRow
      key={name}
      icon={icon}
      explained
      title={t(`${name}.title`)}
      subtitle={t(`${name}.text`)}
      onPress={onPress}
    />
  );
  const pages = (icons: Partial<Record<Page, IconName>>): ReactNode =>
    Object.entries(icons).map(([page, icon]) => row(page as Page, icon, () => open(page)));
  return (
    <RouterScreen inTabs wide neverStale title={t('connection:tabs.more')}>
      <Grid cellWidth={300}>
        <Tile flush title={t('groups.selling')}>
          {pages(SELLING)}
        </Tile>
        <Tile flush title={t('groups.upkeep')}>
          {pages(UPKEEP)}
        </Tile>
        <Tile flush title={t('groups.app')}>
          {!isDemo && row('edit', 'router-wireless-settings', () => navigation.push(`/routers/${router.id}`))}
          {!isDemo && <SecureRow />}
          {row('backup', 'shield-lock-outline', () => navigation.push('/backup'))}
          {row('settings', 'cog-outline', () => navigation.push('/settings'))}
        </Tile>
      </Grid>
    </RouterScreen>
  );
}
