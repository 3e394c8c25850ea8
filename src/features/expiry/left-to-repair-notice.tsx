import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countLeftToRepair } from '@/hotspot/users/expiry-risks';
import type { Profile } from '@/routeros/menus/profiles';
import type { HotspotUser } from '@/routeros/menus/users';
import { Notice } from '@/ui/feedback/notice';

interface Props {
  user: HotspotUser;
  target: Profile;
  allProfiles: readonly Profile[];
}

/** For a form that moves a voucher. Shows nothing if the router would still end it. */
export function LeftToRepairNotice({ user, target, allProfiles }: Props): ReactNode {
  const { t } = useTranslation('expiry');
  if (countLeftToRepair([user], target, allProfiles) === 0) return null;
  return <Notice tone="warning" title={t('leftToRepairTitle')} text={t('leftToRepair')} />;
}
