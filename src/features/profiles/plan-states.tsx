import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmPlans, type Confirmation } from '@/hotspot/expiry/confirmation';
import type { Profile } from '@/routeros/menus/profiles';
import { Badge } from '@/ui/badge';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { space } from '@/ui/theme';
import { useGo } from '../connection/connection';
import { useProfiles, useSessions, useStatusContext } from '../connection/router-data';
import { useRouterTarget } from '../connection/use-router-target';
import { CONFIRMATION_TONES } from '../expiry/confirmation-tones';
import { useUsers, useUsersOfChangedSessions } from '../users/use-users';
import { USERS_KEY } from '../users/user-table';

/** Reads every user, so the parts here are shown only for plans that this app's scripts run. */
function useConfirmation(profile: Profile): Confirmation | undefined {
  const target = useRouterTarget();
  const users = useUsers().data;
  // An edit to the table keeps the time of its last whole read.
  const usersVersion = useQueryClient().getQueryState(USERS_KEY)?.dataUpdateCount;
  const { data: profiles, dataUpdatedAt: profilesAt } = useProfiles();
  const sessionsAt = useSessions().dataUpdatedAt;
  const context = useStatusContext();
  useUsersOfChangedSessions(context);
  return useQuery({
    queryKey: ['plan-states', profilesAt, usersVersion, sessionsAt],
    queryFn: profiles && users && context ? () => confirmPlans(target, profiles, users, context) : skipToken,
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
