import { type, type Out, type Type } from 'arktype';
import { t } from 'i18next';
import type { Readiness } from '@/hotspot/new-hotspot/readiness';
import type { Answers } from '@/hotspot/new-hotspot/set-up';
import { DAY, HOUR } from '@/routeros/values/duration';
import { bytesOf } from '@/routeros/values/raw-text';
import { currencyDecimals } from '@/ui/format/format';
import { Invalid, moneyText, requiredText, textRule } from '@/ui/forms/rules';
import { countryOf } from './countries';

const VALIDITIES = { hours: 3 * HOUR, day: DAY, week: 7 * DAY, month: 30 * DAY };
type Starter = keyof typeof VALIDITIES;

export const MEGABITS = ['2', '5', '10', '20'];
const LONGEST_SHOP_NAME = 40;
const WIFI_NAME_BYTES = 32;

export type FormValues = Record<
  'shopName' | 'wifiName' | 'country' | 'currency' | 'megabits' | 'port' | 'password' | Starter,
  string
> & { blocksSharing: boolean };

export interface Filled extends Answers {
  shopName: string;
  currency: string;
  password: string;
}

/** The plans that the router does not have yet. */
export const startersFor = ({ validities }: Readiness): Starter[] =>
  (Object.keys(VALIDITIES) as Starter[]).filter((starter) => !validities.includes(VALIDITIES[starter]));

export const hasOpenWifi = ({ survey }: Readiness): boolean => survey.radios.some(({ isOpen }) => isOpen);

export function answerRules(
  readiness: Readiness,
  currency: string,
): Type<(values: FormValues) => Out<Filled>> {
  const price = moneyText(currencyDecimals(currency));
  const { radios } = readiness.survey;
  const required = (): Invalid => new Invalid(t('invalid.required'));
  return type({
    shopName: requiredText(LONGEST_SHOP_NAME),
    wifiName: 'string',
    country: textRule((code) => countryOf(code)?.name ?? required()),
    currency: 'string',
    megabits: 'string',
    port: textRule((name) => (name || radios.length > 0 ? name : new Invalid(t('newHotspot:invalid.port')))),
    password: textRule((typed) =>
      !hasOpenWifi(readiness) || /^[ -~]{8,63}$/.test(typed)
        ? typed
        : new Invalid(t('newHotspot:invalid.password')),
    ),
    blocksSharing: 'boolean',
    hours: price,
    day: price,
    week: price,
    month: price,
  }).pipe((values, context) => {
    const refuse = (field: string, message: string): ReturnType<typeof context.error> =>
      context.error({ message, relativePath: [field] });
    const wifiName = values.wifiName.trim() || values.shopName;
    if (bytesOf(wifiName).length > WIFI_NAME_BYTES)
      return refuse('wifiName', t('newHotspot:invalid.wifiName'));
    // A phone would take the two networks for one.
    if (radios.some(({ ssid }) => ssid === wifiName))
      return refuse('wifiName', t('newHotspot:invalid.sameName'));
    const plans = startersFor(readiness)
      .filter((starter) => values[starter] > 0)
      .map((starter) => ({
        name: t(`newHotspot:plans.${starter}`),
        validity: VALIDITIES[starter],
        price: values[starter],
      }));
    if (plans.length + readiness.validities.length === 0)
      return refuse('hours', t('newHotspot:invalid.prices'));
    return { ...values, wifiName, plans, download: Number(values.megabits) * 1e6 };
  });
}
