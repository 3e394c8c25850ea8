import type { Profile } from '@/routeros/menus/profiles';
import type { Site } from '@/storage/tables/sites';
import { checksum } from '../books/checksum';
import { cardPrice, type Plan } from '../plan';
import { plansOnSale } from '../profiles/plans-on-sale';

/** What a page was made from. It is in its folder's name, so any device can tell when the page is out of date. */
export interface Edition {
  prices: string;
  details: string;
}

export const FOLDER_MARK = 'hotspot-monitor-page';

const FOLDER = new RegExp(`^(?:flash/)*${FOLDER_MARK}-(\\w+)-(\\w+)-\\w+$`);

/** A plan with no price is not for customers to see. */
export function listedPlans(profiles: readonly Profile[]): Plan[] {
  return plansOnSale(profiles).filter(({ terms }) => cardPrice(terms) > 0);
}

export function editionOf(site: Site, profiles: readonly Profile[]): Edition {
  const { currency, hotspotName, colour = '', whereToBuy = '', language = '', logo = '' } = site;
  const prices = listedPlans(profiles).map(({ name, terms }) => [
    name,
    cardPrice(terms),
    terms.validity,
    terms.timeLimit,
    terms.dataLimit,
  ]);
  return {
    prices: checksum(JSON.stringify([currency, prices])),
    details: checksum(
      JSON.stringify([hotspotName, colour, whereToBuy, language, logo.length, site.planColours ?? []]),
    ),
  };
}

export const folderName = ({ prices, details }: Edition, unique: string): string =>
  [FOLDER_MARK, prices, details, unique].join('-');

/** Undefined for a folder that is not ours. */
export function editionIn(folder: string): Edition | undefined {
  const [, prices, details] = FOLDER.exec(folder) ?? [];
  return prices && details ? { prices, details } : undefined;
}
