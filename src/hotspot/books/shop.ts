import type { RecordChange } from '@/platform/database/types';
import { put } from '@/storage/table';
import { DEFAULT_SITE, sites, type Site } from '@/storage/tables/sites';
import type { Books } from './books';
import type { Draft } from './entry';
import { booksNow, entryChanges, type BooksPlace } from './outbox';

// Screens need the shop's details before the books are loaded, so the device's `Site` mirrors their latest entry.

const SHARED = [
  'currency',
  'hotspotName',
  'loginAddress',
  'wifiName',
  'ownLine',
  'whereToBuy',
  'language',
  'colour',
  'planColours',
] as const;

type Details = Pick<Site, (typeof SHARED)[number]>;

/** Leaves out what is empty, bar the three that every shop has. */
function detailsOf(from: Details): Details {
  const filled = SHARED.filter((field) => from[field]?.length).map((field) => [field, from[field]]);
  return { ...DEFAULT_SITE, ...Object.fromEntries(filled) };
}

const differ = (one: Details, other: Details): boolean =>
  JSON.stringify(detailsOf(one)) !== JSON.stringify(detailsOf(other));

const siteOf = ({ storage, routerId }: BooksPlace): Site => storage.get(sites, { routerId }) ?? DEFAULT_SITE;

/** The logo stays out of the books, since a small router has no room for it. */
export function saveShop(place: BooksPlace, changes: Partial<Omit<Site, 'entryAt'>>): Promise<void> {
  return place.storage.save(() => {
    const site = { ...siteOf(place), ...changes, entryAt: siteOf(place).entryAt };
    return differ(siteOf(place), site)
      ? shopChanges(place, site)
      : [put(sites, { routerId: place.routerId }, site)];
  });
}

function shopChanges(place: BooksPlace, site: Site): RecordChange[] {
  // Later than the one that it replaces, whatever the clock said then.
  const at = Math.max(booksNow(place), (siteOf(place).entryAt ?? 0) + 1);
  const draft: Draft<'shop'> = { kind: 'shop', at, ...detailsOf(site) };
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
    for (const field of SHARED) {
      if (shop[field]?.length || site.entryAt !== undefined)
        Object.assign(mirrored, { [field]: shop[field] });
    }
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
