import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import { planTrouble } from '@/hotspot/expiry/plan-trouble';
import type { Profile } from '@/routeros/menus/profiles';
import { Notice } from '@/ui/feedback/notice';

/** Warns, where vouchers are issued, when they might never expire. Shows nothing for a sound plan. */
export function PlanTroubleNotice({ profile }: { profile: Profile | undefined }): ReactNode {
  const { t } = useTranslation('expiry');
  const target = useRouterTarget();
  const go = useGo();
  const trouble = useRouterQuery({
    key: ['plan-trouble', profile?.id, profile?.onLogin],
    read: async (run) => (profile && (await planTrouble({ ...target, run }, profile))) ?? null,
    freshSeconds: 60,
  }).data;
  if (!trouble) return null;
  return (
    <Notice
      tone="warning"
      title={t('troubleTitle', { name: profile?.name })}
      text={t(`trouble.${trouble}`)}
      actions={[{ label: t('open'), onPress: () => go.push('expiry') }]}
    />
  );
}
