import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useProfiles } from '@/connection/router-data';
import { useAccess } from '@/connection/use-access';
import { scriptOwner, usesOurMonitor } from '@/hotspot/scripts/script-owner';
import { Notice } from '@/ui/feedback/notice';
import { Column } from '@/ui/layout';
import { space } from '@/ui/theme';

/** Leads to the update of a router whose plans still have an earlier version's scripts. A list has no margin of its own. */
export function UpdateNotice({ inList }: { inList?: boolean }): ReactNode {
  const { t } = useTranslation('expiry');
  const go = useGo();
  const { canWrite } = useAccess();
  const plans = useProfiles().data ?? [];
  if (!canWrite || !plans.some((plan) => usesOurMonitor(plan) && scriptOwner(plan) === 'outdated'))
    return null;
  return (
    <Column style={inList && { padding: space.md }}>
      <Notice
        icon="update"
        title={t('verdict.update.title')}
        actions={[{ label: t('open'), onPress: () => go.push('expiry') }]}
      />
    </Column>
  );
}
