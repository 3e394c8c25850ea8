import i18next, { type TFunction } from 'i18next';
import { amountPaid } from '@/hotspot/figures/takings';
import { nameOf, stateOf, type Member } from '@/hotspot/members/member';
import type { MemberPayment } from '@/hotspot/members/period';
import type { Money } from '@/hotspot/money';
import type { ReceiptLine, Slip } from '@/hotspot/printing/receipt';
import type { WallTime } from '@/routeros/values/wall-time';
import type { Site } from '@/storage/tables/sites';
import { createFormat, type Format } from '@/ui/format/format';
import { chooseLocale } from '@/ui/translations/languages';
import { loadLanguage } from '@/ui/translations/load-language';

// What a member reads is in the shop's language, whichever one the app is in.

async function shopWords(
  site: Site,
): Promise<{ t: TFunction<['members', 'sales']>; format: Format; language: string }> {
  const { language, tag } = chooseLocale(site.language ?? '', [i18next.language]);
  await loadLanguage(language);
  return {
    t: i18next.getFixedT(language, ['members', 'sales']),
    language,
    format: createFormat(tag, i18next.getFixedT(language)),
  };
}

export async function reminderText(
  site: Site,
  member: Member,
  price: Money,
  today: WallTime,
): Promise<string> {
  const { t, format } = await shopWords(site);
  const state = stateOf(member, today);
  const when = state === 'suspended' || state === 'overdue' ? state : 'due';
  const lines = [
    t(`reminder.${when}`, { name: nameOf(member), date: format.wallTime(member.period.due, 'date') }),
    price > 0 && t('reminder.amount', { amount: format.money(price, site.currency) }),
    t('reminder.thanks'),
    site.hotspotName,
  ];
  return lines.filter(Boolean).join('\n');
}

export async function paymentSlip(site: Site, member: Member, payment: MemberPayment): Promise<Slip> {
  const { t, format, language } = await shopWords(site);
  const rows = [
    [t('fields.name'), nameOf(member)],
    [t('fields.plan'), payment.plan],
    [t('receipt.date'), format.wallTime(payment.at)],
    [t('sales:columns.tender'), t(`sales:tender.${payment.tender}`)],
    [t('sales:columns.by'), payment.by],
  ] as const;
  return {
    name: t('receipt.title'),
    rightToLeft: i18next.dir(language) === 'rtl',
    lines: [
      { kind: 'text', text: t('receipt.title'), bold: true },
      { kind: 'rule' },
      ...rows.flatMap(([label, value]): ReceiptLine[] => (value ? [{ kind: 'row', label, value }] : [])),
      { kind: 'rule' },
      {
        kind: 'row',
        label: t('pay.amount'),
        value: format.money(amountPaid(payment), site.currency),
        bold: true,
      },
      { kind: 'row', label: t('pay.until'), value: format.wallTime(payment.until, 'date'), bold: true },
      { kind: 'text', text: t('reminder.thanks') },
    ],
  };
}
