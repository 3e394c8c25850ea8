import type { RecordChange } from '@/platform/database/types';
import { put } from '@/storage/table';
import { DEFAULT_SITE, sites, type Site } from '@/storage/tables/sites';
import type { Books } from './books';
import type { Draft } from './entry';
import { booksNow, entryChanges, type BooksPlace } from './outbox';

// Screens need the shop's details before the books are loaded, so the device's `Site` mirrors their latest entry.

const SHARED = ['currency', 'hotspotName', 'loginAddress'] as const;

type Details = Pick<Site, (typeof SHARED)[number]>;

const differ = (one: Details, other: Details): boolean => SHARED.some((field) => one[field] !== other[field]);

const siteOf = ({ storage, routerId }: BooksPlace): Site => storage.get(sites, { routerId }) ?? DEFAULT_SITE;

/** Only the name, currency and address go into the books. A small router has no room for a logo. */
export function saveShop(place: BooksPlace, changes: Partial<Omit<Site, 'entryAt'>>): Promise<void> {
  return place.storage.save(() => {
    const site = { ...siteOf(place), ...changes, entryAt: siteOf(place).entryAt };
    return differ(siteOf(place), site)
      ? shopChanges(place, site)
      : [put(sites, { routerId: place.routerId }, site)];
  });
}

function shopChanges(place: BooksPlace, site: Site): RecordChange[] {
  const { currency, hotspotName, loginAddress } = site;
  // Later than the one that it replaces, whatever the clock said then.
  const at = Math.max(booksNow(place), (siteOf(place).entryAt ?? 0) + 1);
  const draft: Draft<'shop'> = { kind: 'shop', at, currency, hotspotName, loginAddress };
  return [
    put(sites, { routerId: place.routerId }, { ...site, entryAt: at }),
    ...entryChanges(place, [draft]),
  ];
}

/** Details from before the books fill the gaps in the router's, and stay unshared while they do. */
export function mirrorShop(place: BooksPlace, books: Books): Promise<void> {
  return place.storage.save(() => {
    const [shop, site] = [books.all('shop').at(-1), siteOf(place)];
    if (!shop) return [];
    const mirrored = { ...site };
    for (const field of SHARED)
      mirrored[field] = shop[field] || (site.entryAt === undefined ? site[field] : '');
    if (!differ(mirrored, shop)) mirrored.entryAt = shop.at;
    const changed = differ(mirrored, site) || mirrored.entryAt !== site.entryAt;
    return changed ? [put(sites, { routerId: place.routerId }, mirrored)] : [];
  });
}

export function hasUnsharedShop(place: BooksPlace): boolean {
  const site = siteOf(place);
  return site.entryAt === undefined && differ(site, DEFAULT_SITE);
}

export function shareShop(place: BooksPlace): Promise<void> {
  return place.storage.save(() => (hasUnsharedShop(place) ? shopChanges(place, siteOf(place)) : []));
}
