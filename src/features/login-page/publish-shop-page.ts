import { editionOf } from '@/hotspot/login-page/edition';
import { publishPage, type PageOutcome } from '@/hotspot/login-page/publish';
import type { RouterTarget } from '@/hotspot/router-target';
import { profiles } from '@/routeros/menus/profiles';
import { DEFAULT_SITE, sites } from '@/storage/tables/sites';
import { pageContent } from './page-content';

/** Publishes the page for the saved shop details and the router's present plans. Whatever is unset has a default. */
export async function publishShopPage(
  { run, storage, routerId }: RouterTarget,
  onProgress?: (done: number, total: number) => void,
): Promise<PageOutcome> {
  const site = storage.get(sites, { routerId }) ?? DEFAULT_SITE;
  const plans = await profiles.list(run);
  return publishPage(run, await pageContent(site, plans), editionOf(site, plans), onProgress);
}
