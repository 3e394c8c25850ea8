import { router as navigation } from 'expo-router';
import { useCallback, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { DEMO_ROUTER_ID } from '@/connection/connection';
import { openAhead } from '@/connection/handles/opened-ahead';
import { LockContext } from '@/connection/lock/lock-context';
import { routers, type SavedRouter } from '@/storage/tables/routers';
import { Button, IconButton, type Action } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { EmptyState } from '@/ui/feedback/states';
import { useRecords, useStorage } from '@/ui/hooks/stored';
import { ActionMenu, ActionSheet } from '@/ui/overlays/action-menu';
import { Screen } from '@/ui/screen';
import { RouterCards } from './router-cards';
import { useDeleteRouter } from './use-delete-router';
import { useFleetWatch } from './use-fleet-watch';

// Unlike `push`, `navigate` opens a screen once however often it is tapped.
const goTo = (path: string) => (): void => navigation.navigate(path);
const dashboardOf = (routerId: string): string => `/router/${routerId}/dashboard`;

export function RouterListScreen(): ReactNode {
  const { t } = useTranslation(['routers', 'common', 'settings']);
  const saved = useRecords(routers);
  const watch = useFleetWatch(saved.length);
  const lock = useContext(LockContext);
  const storage = useStorage();
  const remove = useDeleteRouter();
  const [chosen, setChosen] = useState<SavedRouter>();
  const empty = saved.length === 0;

  const open = useCallback(
    (router: SavedRouter) => {
      watch.stop();
      watch.allowLogin(router);
      // A transition draws the screens in steps, between which the connection gets its turns.
      void openAhead(router, lock, storage).then(() =>
        navigation.navigate(dashboardOf(router.id), { inTransition: true }),
      );
    },
    [watch, lock, storage],
  );
  const refresh = (): Promise<void> => {
    saved.forEach((router) => watch.allowLogin(router));
    return watch.start();
  };

  const add: Action = {
    kind: 'primary',
    icon: 'plus',
    label: t('common:add'),
    onPress: goTo('/routers/new'),
  };
  const demo: Action = { icon: 'play', label: t('demo'), onPress: goTo(dashboardOf(DEMO_ROUTER_ID)) };
  const more: Action[] = [
    { icon: 'refresh', label: t('common:refresh'), onPress: () => void refresh() },
    { icon: 'shield-lock-outline', label: t('backup'), onPress: goTo('/backup') },
    demo,
  ];
  return (
    <Screen
      list
      title={t('title')}
      leading={null}
      actions={
        <>
          <IconButton onSign icon="cog-outline" label={t('settings:title')} onPress={goTo('/settings')} />
          {!empty && <ActionMenu onSign label={t('common:moreActions')} actions={more} />}
        </>
      }
      banner={remove.error ? <ErrorNotice error={remove.error} /> : undefined}
      footer={!empty && <Button grow {...add} />}
    >
      {empty ? (
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <EmptyState
            icon="router-wireless"
            title={t('empty.title')}
            text={t('empty.text')}
            actions={[add, demo, { kind: 'quiet', label: t('restore'), onPress: goTo('/backup') }]}
          />
        </ScrollView>
      ) : (
        <RouterCards saved={saved} watch={watch} onOpen={open} onMenu={setChosen} onRefresh={refresh} />
      )}
      {chosen && (
        <ActionSheet
          title={chosen.name}
          onClose={() => setChosen(undefined)}
          actions={[
            { icon: 'pencil-outline', label: t('common:edit'), onPress: goTo(`/routers/${chosen.id}`) },
            {
              kind: 'danger',
              icon: 'delete-outline',
              label: t('common:delete'),
              onPress: () => remove.start(chosen),
            },
          ]}
        />
      )}
    </Screen>
  );
}
