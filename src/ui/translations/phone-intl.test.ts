// Hermes has neither of these.
delete Intl.PluralRules;
delete Intl.Locale;

const i18next = require('i18next');
const { loadLanguage } = require('./load-language');

test('plurals and direction are right with only the Intl that a phone has', async () => {
  await Promise.all(['ar', 'fr'].map(loadLanguage));
  const users = (lng, count) => i18next.t('users:count', { lng, count });
  expect([2, 3, 11].map((count) => users('ar-EG', count))).toEqual(['مستخدمان', '٣ مستخدمين', '١١ مستخدمًا']);
  expect(users('ar-EG-u-nu-latn', 3)).toBe('3 مستخدمين');
  expect([0, 2].map((count) => users('fr-SN', count))).toEqual(['0 compte', '2 comptes']);
  expect([0, 1].map((count) => users('en-NG', count))).toEqual(['0 users', '1 user']);
  await i18next.changeLanguage('ar-EG-u-nu-latn');
  expect(i18next.dir()).toBe('rtl');
});
