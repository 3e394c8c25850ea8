import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useProfiles, useSessions } from '@/connection/router-data';
import { useEvidence } from '@/connection/use-evidence';
import { useRouterTarget } from '@/connection/use-router-target';
import { useUsers, useUsersChangedByLogins } from '@/connection/use-users';
import { USERS_KEY } from '@/connection/user-table';
import { confirmPlans, type Confirmation } from '@/hotspot/expiry/confirmation';
import type { Profile } from '@/routeros/menus/profiles';
import { Badge } from '@/ui/controls/badge';
import { Notice } from '@/ui/feedback/notice';
import { Column, Row } from '@/ui/layout';
import { space } from '@/ui/theme';
import { CONFIRMATION_TONES } from '../expiry/confirmation-tones';

/** Reads every user, so the parts here are shown only for plans that this app's scripts run. */
function useConfirmation(profile: Profile): Confirmation | undefined {
  const target = useRouterTarget();
  const users = useUsers().data;
  // An edit to the table keeps the time of its last whole read.
  const usersVersion = useQueryClient().getQueryState(USERS_KEY)?.dataUpdateCount;
  const profilesAt = useProfiles().dataUpdatedAt;
  const sessionsAt = useSessions().dataUpdatedAt;
  const evidence = useEvidence();
  useUsersChangedByLogins(users, evidence);
  return useQuery({
    queryKey: ['plan-states', profilesAt, usersVersion, sessionsAt],
    queryFn: users && evidence ? () => confirmPlans(target, users, evidence) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  }).data?.get(profile.id);
}

export function PlanBadge({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('expiry');
  const state = useConfirmation(profile);
  // Its line is kept free, so that rows do not move under a finger.
  return (
    <Row style={{ minHeight: space.xl }}>
      {state && <Badge tone={CONFIRMATION_TONES[state]} label={t(`confirmation.${state}`)} />}
    </Row>
  );
}

export function FailingPlanAlert({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation(['profiles', 'expiry']);
  const go = useGo();
  if (useConfirmation(profile) !== 'failing') return null;
  return (
    <Column style={{ padding: space.md }}>
      <Notice
        tone="danger"
        title={t('expiry:troubleTitle', { name: profile.name })}
        text={t('notStamped')}
        actions={[{ label: t('expiry:open'), onPress: () => go.push('expiry') }]}
      />
    </Column>
  );
}
