import { type, type Type, type Out } from 'arktype';
import { t } from 'i18next';
import { typedDuration } from '@/hotspot/input/typed-duration';
import { typedMoney } from '@/hotspot/input/typed-money';
import { typedSize } from '@/hotspot/input/typed-size';
import { plainText, readTypedInteger } from '@/hotspot/input/typed-text';
import type { Money } from '@/hotspot/money';
import { cardPrice, termsOf, type PlanTerms } from '@/hotspot/plan';
import type { ProfileDraft } from '@/hotspot/profiles/changes';
import { burstExceeded, readRateLimit, typedSpeed } from '@/hotspot/profiles/speed';
import type { Profile } from '@/routeros/menus/profiles';
import {
  durationText,
  Invalid,
  moneyText,
  optionalText,
  requiredText,
  sizeText,
  speedText,
  textRule,
} from '@/ui/forms/rules';

const LONGEST_NAME = 128;
const MOST_SHARED_USERS = 100_000;

const sharedUsersText = textRule<Profile['sharedUsers']>((text) => {
  if (['unlimited', plainText(t('profiles:unlimited'))].includes(plainText(text))) return 'unlimited';
  const count = readTypedInteger(text) ?? 0;
  return count >= 1 && count <= MOST_SHARED_USERS ? count : new Invalid(t('profiles:invalid.sharedUsers'));
});

type Prices = Pick<PlanTerms, 'price' | 'sellingPrice'>;

/** A seller's price shows only where it differs. Otherwise it would stay behind when the customer's is changed. */
function typedPrices(terms: Prices): Record<keyof Prices, string> {
  const price = terms.price === cardPrice(terms) ? '' : typedMoney(terms.price) || '0';
  return { sellingPrice: typedMoney(cardPrice(terms)), price };
}

/** A header can say one price in two ways. It keeps its own, so that an edit of something else leaves the script alone. */
function pricesOf(customer: Money, seller: Money | undefined, before: Prices): Prices {
  const price = seller ?? customer;
  return { price, sellingPrice: price === customer && before.sellingPrice !== customer ? 0 : customer };
}

export type ProfileValues = Record<TextName | 'addressPool' | 'parentQueue' | 'colour', string> &
  Record<'keepBurst' | 'lockToDevice' | 'recordsSales', boolean> & { onExpiry: 'remove' | 'keep' };

export type TextName =
  | 'name'
  | 'download'
  | 'upload'
  | 'sharedUsers'
  | 'sessionTimeout'
  | 'price'
  | 'sellingPrice'
  | 'validity'
  | 'timeLimit'
  | 'dataLimit';

export function profileValues(profile: Profile | undefined, colour = ''): ProfileValues {
  const speed = readRateLimit(profile?.rateLimit ?? '');
  const terms = termsOf(profile);
  return {
    name: profile?.name ?? '',
    download: typedSpeed(speed?.download ?? 0),
    upload: typedSpeed(speed?.upload ?? 0),
    colour,
    keepBurst: true,
    sharedUsers:
      profile?.sharedUsers === 'unlimited' ? t('profiles:unlimited') : String(profile?.sharedUsers ?? 1),
    sessionTimeout: typedDuration(profile?.sessionTimeout ?? 0),
    addressPool: profile?.addressPool ?? '',
    parentQueue: profile?.parentQueue ?? '',
    ...typedPrices(terms),
    validity: typedDuration(terms.validity),
    onExpiry: terms.onExpiry,
    recordsSales: terms.recordsSales,
    lockToDevice: terms.lockToDevice,
    timeLimit: typedDuration(terms.timeLimit),
    dataLimit: typedSize(terms.dataLimit),
  };
}

export function profileRules(
  profile: Profile | undefined,
  currencyDecimals: number,
): Type<(values: ProfileValues) => Out<ProfileDraft>> {
  const before = readRateLimit(profile?.rateLimit ?? '');
  return type({
    name: requiredText(LONGEST_NAME),
    download: speedText,
    upload: speedText,
    colour: 'string',
    keepBurst: 'boolean',
    sharedUsers: sharedUsersText,
    sessionTimeout: durationText,
    addressPool: 'string',
    parentQueue: 'string',
    price: optionalText(moneyText(currencyDecimals)),
    sellingPrice: moneyText(currencyDecimals),
    validity: durationText,
    onExpiry: "'remove' | 'keep'",
    recordsSales: 'boolean',
    lockToDevice: 'boolean',
    timeLimit: durationText,
    dataLimit: sizeText,
  }).pipe(({ download, upload, keepBurst, ...values }, context) => {
    const { name, sharedUsers, sessionTimeout, addressPool, parentQueue, colour, ...terms } = values;
    const speed = { download, upload, extras: keepBurst ? (before?.extras ?? '') : '' };
    for (const way of ['download', 'upload'] as const) {
      const burst = speed[way] !== before?.[way] && burstExceeded(speed, way);
      if (!burst) continue;
      const message = t('profiles:invalid.overBurst', { burst: typedSpeed(burst) });
      return context.error({ message, relativePath: [way] });
    }
    const prices = pricesOf(terms.sellingPrice, terms.price, termsOf(profile));
    return {
      name,
      speed,
      sharedUsers,
      sessionTimeout,
      addressPool,
      parentQueue,
      colour,
      terms: { ...terms, ...prices },
    };
  });
}
