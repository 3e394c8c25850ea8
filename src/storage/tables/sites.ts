import { type } from 'arktype';
import { defineTable } from '../table';

const site = type({
  /** An ISO 4217 code; empty shows bare amounts. */
  currency: 'string',
  hotspotName: 'string',
  /** Where customers log in, such as `http://wifi.example`; empty asks the router. */
  loginAddress: 'string',
  /** Its login page sends no password, so new codes have none. Absent until the operator has said. */
  'noPassword?': 'boolean',
  /** A data URL. */
  'logo?': 'string',
  /** The time of the books' entry that says the same. Absent while only this device has these details. */
  'entryAt?': 'number',
});

/** How one router's hotspot presents itself to customers. */
export type Site = typeof site.infer;

export const DEFAULT_SITE: Site = { currency: '', hotspotName: '', loginAddress: '' };

export const sites = defineTable<Site>('sites', site, {
  isSound: ({ currency, logo }) =>
    /^([A-Z]{3})?$/i.test(currency) && (!logo || logo.startsWith('data:image/')),
});
