import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdministrator } from '@/connection/administrator/use-administrator';
import { useGo } from '@/connection/connection';
import { QueryView } from '@/connection/query-view';
import { useProfiles } from '@/connection/router-data';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useRefreshAll } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import { useSite } from '@/connection/use-site';
import { editionOf } from '@/hotspot/login-page/edition';
import type { PageContent } from '@/hotspot/login-page/page/content';
import { restoreOldPage, type PageOutcome } from '@/hotspot/login-page/publish';
import type { Run } from '@/routeros/command';
import { Button } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { Progress } from '@/ui/feedback/progress';
import { showToast } from '@/ui/feedback/toast';
import { useAction } from '@/ui/hooks/use-action';
import { pageContent } from './page-content';
import { PagePreview } from './page-preview';
import { PageState } from './page-state';
import { publishShopPage } from './publish-shop-page';
import { PAGES_KEY, useHotspots } from './use-hotspots';

type Job = 'published' | 'restored';

export function LoginPageScreen(): ReactNode {
  const { t } = useTranslation(['loginPage', 'more', 'site']);
  const target = useRouterTarget();
  const queries = useQueryClient();
  const go = useGo();
  const site = useSite();
  const { canWrite } = useAccess();
  const administrator = useAdministrator();
  const refresh = useRefreshAll();
  const profiles = useProfiles();
  const hotspots = useHotspots();
  const [drawn, setDrawn] = useState<{ content?: PageContent; error?: Error }>({});
  const [progress, setProgress] = useState({ done: 0, total: 0 });
  const [refusal, setRefusal] = useState<Exclude<PageOutcome['kind'], 'done'>>();

  useEffect(() => {
    if (!profiles.data) return;
    let current = true;
    pageContent(site, profiles.data).then(
      (content) => current && setDrawn({ content }),
      (error: Error) => current && setDrawn({ error }),
    );
    return () => void (current = false);
  }, [site, profiles.data]);

  function change(job: Job, run: Run): Promise<PageOutcome> {
    setProgress({ done: 0, total: 0 });
    const outcome =
      job === 'published'
        ? publishShopPage({ ...target, run }, (done, total) => setProgress({ done, total }))
        : restoreOldPage(run);
    // A change whose reply was lost may still have been made.
    return outcome.finally(() => void queries.invalidateQueries({ queryKey: PAGES_KEY }));
  }

  const work = useAction(async (job: Job) => {
    setRefusal(undefined);
    const first = await change(job, target.run);
    const asAdministrator = first.kind === 'lacks-right' && (await administrator.ask(['ftp']));
    const { kind } = asAdministrator ? await change(job, asAdministrator) : first;
    if (kind === 'done') showToast(t(job));
    else setRefusal(kind);
  });

  let banner: ReactNode;
  if (work.busy) banner = <Progress {...progress} label={t('working')} />;
  else if (work.error) banner = <ErrorNotice error={work.error} />;
  else if (refusal)
    banner = <Notice tone="danger" title={t('outcome.unchanged')} text={t(`outcome.${refusal}`)} />;

  const data = profiles.data &&
    hotspots.data &&
    drawn.content && { profiles: profiles.data, hotspots: hotspots.data, content: drawn.content };
  return (
    <RouterScreen
      title={t('more:login-page.title')}
      onRefresh={refresh}
      banner={banner}
      footer={
        <Button
          grow
          kind="primary"
          label={t('publish')}
          busy={work.busy}
          disabled={!canWrite || !data?.hotspots.length}
          onPress={() => work.start('published')}
        />
      }
    >
      <ReadOnlyNotice />
      <QueryView
        query={{ data, error: profiles.error ?? hotspots.error ?? drawn.error ?? null, refetch: refresh }}
      >
        {(loaded) => (
          <>
            <PageState
              hotspots={loaded.hotspots}
              edition={editionOf(site, loaded.profiles)}
              restore={{
                label: t('restore'),
                disabled: work.busy || !canWrite,
                onPress: () => work.start('restored'),
              }}
            />
            <Button
              icon="pencil-outline"
              label={t('site:title')}
              disabled={work.busy}
              onPress={() => go.push('site')}
            />
            <PagePreview content={loaded.content} />
          </>
        )}
      </QueryView>
      {administrator.sheet}
    </RouterScreen>
  );
}
