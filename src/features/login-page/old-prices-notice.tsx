import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useSite } from '@/connection/use-site';
import { editionOf } from '@/hotspot/login-page/edition';
import { outdated } from '@/hotspot/login-page/hotspots';
import type { Profile } from '@/routeros/menus/profiles';
import { Notice } from '@/ui/feedback/notice';
import { Column } from '@/ui/layout';
import { space } from '@/ui/theme';
import { useHotspots } from './use-hotspots';

/** Above the list of profiles. It shows on every device, and wherever the price was changed. */
export function OldPricesNotice({ profiles }: { profiles: readonly Profile[] }): ReactNode {
  const { t } = useTranslation('loginPage');
  const go = useGo();
  const site = useSite();
  if (outdated(useHotspots(600).data ?? [], editionOf(site, profiles)) !== 'prices') return null;
  return (
    <Column style={{ padding: space.md }}>
      <Notice
        tone="warning"
        title={t('state.prices')}
        actions={[{ label: t('publishAgain'), onPress: () => go.push('login-page') }]}
      />
    </Column>
  );
}
