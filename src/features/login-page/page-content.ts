import i18next from 'i18next';
import { readColour } from '@/hotspot/colours';
import { listedPlans } from '@/hotspot/login-page/edition';
import type { PageContent } from '@/hotspot/login-page/page/content';
import { fitted } from '@/hotspot/login-page/page/fit';
import { cardPrice } from '@/hotspot/plan';
import { savedLogo } from '@/hotspot/printing/logo';
import { planColour } from '@/hotspot/profiles/plan-colour';
import type { Profile } from '@/routeros/menus/profiles';
import type { Site } from '@/storage/tables/sites';
import { createFormat } from '@/ui/format/format';
import { chooseLocale } from '@/ui/translations/languages';
import { loadLanguage } from '@/ui/translations/load-language';
import { inReadingOrder } from '@/ui/translations/reading-order';
import { termWords } from '../printing/wording';

/** What the page would say now, in the shop's language, or else in the app's. */
export async function pageContent(site: Site, profiles: readonly Profile[]): Promise<PageContent> {
  const { language, tag } = chooseLocale(site.language ?? '', [i18next.language]);
  await loadLanguage(language);
  const t = i18next.getFixedT(language, 'loginPage');
  const common = i18next.getFixedT(language);
  const format = createFormat(tag, common);
  const unit = (name: 'd' | 'h' | 'm'): string => common(`units.${name}`, { amount: '#' });
  return fitted({
    language,
    rightToLeft: i18next.dir(language) === 'rtl',
    title: site.hotspotName || site.wifiName || 'Wi-Fi',
    colour: readColour(site.colour) ?? 'violet',
    logo: savedLogo(site.logo),
    prices: listedPlans(profiles).map(({ name, terms }) => ({
      name,
      terms: inReadingOrder(termWords(terms, i18next.getFixedT(language, 'printing'), format).join(' · ')),
      price: format.money(cardPrice(terms), site.currency),
      colour: planColour(site, name),
    })),
    whereToBuy: site.whereToBuy ?? '',
    noPassword: site.noPassword ?? false,
    words: t('page', { returnObjects: true }),
    errors: t('errors', { returnObjects: true }),
    units: [unit('d'), unit('h'), unit('m')],
  });
}
