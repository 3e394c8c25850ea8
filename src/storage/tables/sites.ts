import { type } from 'arktype';
import { defineTable } from '../table';

/** What customers see on cards and on the login page. Empty is the same as absent. */
export const shopLook = type({
  /** The network that customers join. */
  'wifiName?': 'string',
  /** The operator's own words on each voucher. */
  'ownLine?': 'string',
  'whereToBuy?': 'string',
  /** Of the login page. Without one it follows the app. */
  'language?': 'string',
  'colour?': 'string',
  /** Each is a plan's name and its colour. */
  'planColours?': type(['string', 'string']).array(),
});

const site = shopLook.merge({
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
