import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/connection/add-button';
import { useGo } from '@/connection/connection';
import { RouterScreen } from '@/connection/router-screen';
import { useAccess } from '@/connection/use-access';
import { useListing } from '@/connection/use-listed-users';
import { useRefreshAll } from '@/connection/use-router-query';
import { useUsers } from '@/connection/use-users';
import { isMember } from '@/hotspot/comment/member';
import { filterUsers, NO_FILTER } from '@/hotspot/users/user-list';
import type { HotspotUser } from '@/routeros/menus/users';
import { Button, IconButton } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { useCurrent } from '@/ui/hooks/use-current';
import { ActionMenu } from '@/ui/overlays/action-menu';
import { useOpenMember } from '../members/use-members';
import { BulkSheets } from './bulk-sheets';
import { FinishedSheet } from './finished-sheet';
import { SelectionBar } from './selection-bar';
import { useBulkActions } from './use-bulk-actions';
import { useConfirmDelete } from './use-confirm-delete';
import { useExportUsers } from './use-export-users';
import { useSelection } from './use-selection';
import { UserList } from './user-list';
import type { RowActions } from './user-row';

export function UsersScreen(): ReactNode {
  const { t } = useTranslation(['users', 'common']);
  // First, so that the table leads the queue and the small reads follow it.
  const query = useUsers();
  const listing = useListing(query.data);
  const go = useGo();
  const { canWrite } = useAccess();
  const selection = useSelection();
  const bulk = useBulkActions(selection.stop);
  const confirmDelete = useConfirmDelete();
  const exporting = useExportUsers();
  const error = bulk.error ?? exporting.error;
  const [cleaning, setCleaning] = useState(false);

  const openMember = useOpenMember();
  const actions = useRowActions(canWrite, {
    open: (user) => (isMember(user) ? openMember('hotspot', user.id) : go.push(`user/${user.id}`)),
    toggle: selection.toggle,
    // A member is deleted on its own page.
    remove: (user) =>
      isMember(user)
        ? openMember('hotspot', user.id)
        : void confirmDelete([user]).then((agreed) => agreed && bulk.start({ kind: 'delete' }, [user])),
  });
  const [filter, setFilter] = useState(NO_FILTER);
  // A ticked user that the filter hides is not acted on.
  const chosen = useMemo(() => {
    if (!selection.chosen || !listing) return undefined;
    const ticked = listing.entries.filter(({ user }) => selection.chosen?.get(user.id) === user.name);
    return filterUsers(ticked, filter).map(({ user }) => user);
  }, [selection.chosen, listing, filter]);
  const refresh = useRefreshAll();

  const browsing = {
    title: t('title'),
    onRefresh: refresh,
    actions: (
      <ActionMenu
        onSign
        label={t('common:moreActions')}
        actions={[
          {
            label: t('export.all'),
            icon: 'file-delimited-outline',
            disabled: !query.data?.length,
            onPress: () => exporting.start(query.data ?? []),
          },
          {
            label: t('finished.title'),
            icon: 'broom',
            disabled: !canWrite || !listing?.hasStatuses,
            onPress: () => setCleaning(true),
          },
        ]}
      />
    ),
    footer: (
      <>
        <Button grow icon="tag-multiple-outline" label={t('profiles')} onPress={() => go.push('profiles')} />
        <AddButton onPress={() => go.push('user/new')} />
      </>
    ),
  };
  const selecting = chosen && {
    title: t('selection.count', { count: chosen.length }),
    leading: <IconButton onSign icon="close" label={t('selection.stop')} onPress={selection.stop} />,
    footer: <SelectionBar chosen={chosen} bulk={bulk} />,
  };

  return (
    <RouterScreen
      inTabs
      list
      {...(selecting ?? browsing)}
      banner={
        exporting.busy ? (
          <Notice icon="sync" title={t('bulk.looking')} />
        ) : error ? (
          <ErrorNotice error={error} />
        ) : undefined
      }
    >
      <UserList
        {...{ listing, selection, actions }}
        onFilter={setFilter}
        error={query.error}
        refetch={query.refetch}
        onRefresh={refresh}
      />
      {cleaning && listing && (
        <FinishedSheet entries={listing.entries} bulk={bulk} onClose={() => setCleaning(false)} />
      )}
      <BulkSheets bulk={bulk} />
    </RouterScreen>
  );
}

/** The same object from one drawing of the screen to the next, so that the rows need not be drawn again. */
function useRowActions(
  canWrite: boolean,
  handlers: Record<keyof RowActions, (user: HotspotUser) => void>,
): RowActions {
  const current = useCurrent(handlers);
  return useMemo(
    () => ({
      open: (user) => current().open(user),
      toggle: (user) => current().toggle(user),
      remove: canWrite ? (user) => current().remove(user) : undefined,
    }),
    [canWrite, current],
  );
}
