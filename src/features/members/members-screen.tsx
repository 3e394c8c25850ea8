import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/connection/add-button';
import { useConnection, useGo } from '@/connection/connection';
import { useCounterMode } from '@/connection/counter-mode';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useRouterTarget } from '@/connection/use-router-target';
import { CSV_TYPE } from '@/hotspot/documents/csv';
import { membersCsv } from '@/hotspot/members/members-csv';
import { sharing } from '@/platform/share';
import type { Action } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { EmptyState } from '@/ui/feedback/states';
import { useAction } from '@/ui/hooks/use-action';
import { ActionMenu } from '@/ui/overlays/action-menu';
import { useConfirm } from '@/ui/overlays/confirm';
import { useCatchUp } from './finish-payments';
import { MemberList } from './member-list';
import { RulesSheet } from './rules-sheet';
import { useMembers, useOffer, useRefreshMembers } from './use-members';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation(['members', 'common', 'users']);
  const go = useGo();
  const confirm = useConfirm();
  const target = useRouterTarget();
  const { router } = useConnection();
  const { canWrite, canReadPasswords } = useAccess();
  const atCounter = useCounterMode() !== undefined;
  const { query, members } = useMembers();
  // The names come first.
  const offerQuery = useOffer(members !== undefined);
  const offer = offerQuery.data;
  const [settingRules, setSettingRules] = useState(false);
  useCatchUp(query.data, members);

  const exporting = useAction(async () => {
    if (!canReadPasswords && !(await confirm(t('users:export.noPasswords', { returnObjects: true })))) return;
    await sharing.file({
      name: `members-${router.name}.csv`,
      mimeType: CSV_TYPE,
      content: await membersCsv(target),
    });
  });
  const joining: Action[] = [
    { label: t('adopt.title'), icon: 'account-convert-outline', onPress: () => go.push('adopt-members') },
    { label: t('import.title'), icon: 'file-import-outline', onPress: () => go.push('import-members') },
  ];
  const actions: Action[] = [
    ...joining,
    { label: t('export'), icon: 'file-export-outline', disabled: !members?.length, onPress: exporting.start },
    {
      label: t('rules.title'),
      icon: 'calendar-lock-outline',
      disabled: !offer || !canWrite,
      onPress: () => setSettingRules(true),
    },
  ];
  if (offer?.plans.pppoe)
    actions.push({ label: t('plans.title'), icon: 'speedometer', onPress: () => go.push('speed-plans') });
  const error = exporting.error ?? (offer ? undefined : offerQuery.error);

  return (
    <RouterScreen
      list
      title={t('title')}
      onRefresh={useRefreshMembers()}
      actions={!atCounter && <ActionMenu onSign label={t('common:moreActions')} actions={actions} />}
      banner={canWrite ? error ? <ErrorNotice error={error} /> : undefined : <ReadOnlyNotice />}
      footer={!atCounter && <AddButton onPress={() => go.push('member-form')} />}
    >
      <QueryView query={{ ...query, data: members }}>
        {(all) =>
          all.length > 0 ? (
            <MemberList members={all} offer={offer} />
          ) : (
            <EmptyState
              icon="home-account"
              title={t('empty.title')}
              text={t('empty.text')}
              actions={atCounter ? [] : joining}
            />
          )
        }
      </QueryView>
      {settingRules && offer && (
        <RulesSheet offer={offer} members={members ?? []} onClose={() => setSettingRules(false)} />
      )}
    </RouterScreen>
  );
}
