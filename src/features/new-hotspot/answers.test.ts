import '@/ui/translations/setup';
import { listCurrencies } from '../site/currencies';
import { answerRules } from './answers';
import { findCountries, likelyCountry } from './countries';

const READY = { validities: [], survey: { radios: [{ ssid: 'MikroTik', isOpen: true }] } };
const TYPED = {
  ...{ shopName: ' Mango ', wifiName: '', country: 'KE', currency: 'KES', megabits: '5', port: '' },
  ...{ password: 'mango roof', blocksSharing: false, hours: '', day: '50', week: '', month: '' },
};
const read = (typed, readiness = READY) => answerRules(readiness, 'KES')({ ...TYPED, ...typed });

test("each price makes a plan, and the Wi-Fi takes the shop's name", () => {
  const plans = [{ name: '1 day', validity: 86_400, price: 50_000 }];
  expect(read({})).toMatchObject({ wifiName: 'Mango', country: 'Kenya', download: 5e6, plans });
  expect(read({}, { ...READY, validities: [86_400] }).plans).toEqual([]);
});

test.each(
  [
    ['hours', { day: '' }],
    ['day', { day: 'fifty' }],
    ['country', { country: '' }],
    ['password', { password: 'short' }],
    ['password', { password: 'contraseña' }],
    ['wifiName', { wifiName: 'MikroTik' }],
    ['wifiName', { shopName: 'مقهى الميناء الكبير' }],
    ['port', {}, { ...READY, survey: { radios: [] } }],
  ].map(([name, typed, readiness = READY]) => [name, typed, readiness]),
)('%s is refused in %j', (name, typed, readiness) => {
  expect(read(typed, readiness).issues.map(({ path }) => path[0])).toEqual([name]);
});

test('a country is guessed only where the phone gives good reason, and each has a known currency', () => {
  expect(likelyCountry('id-ID', 'Asia/Jakarta')).toMatchObject({ name: 'Indonesia', currency: 'IDR' });
  expect([likelyCountry('en-US', 'Africa/Nairobi'), likelyCountry('ar', 'Asia/Aden')]).toEqual([
    undefined,
    undefined,
  ]);
  expect(findCountries('côte d’iv')).toMatchObject([{ code: 'CI' }]);
  const known = listCurrencies('en').map(({ code }) => code);
  expect(findCountries('').filter(({ currency }) => !known.includes(currency))).toEqual([]);
});
