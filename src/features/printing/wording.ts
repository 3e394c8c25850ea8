import type { TFunction } from 'i18next';
import { loginLink } from '@/hotspot/printing/login-link';
import type { ReadableVoucher } from '@/hotspot/printing/voucher';
import type { Labelled, VoucherWords } from '@/hotspot/printing/voucher-words';
import type { Format } from '@/ui/format/format';

export interface Wording {
  t: TFunction<'printing'>;
  format: Format;
  hotspotName: string;
  currency: string;
  address: string | undefined;
}

/** Every part of a duration: a customer is owed the minutes too. */
const ALL_PARTS = 4;
/** A QR code holds about twice this, by when no camera could read it. */
const LONGEST_LINK = 1000;

export function voucherWords(voucher: ReadableVoucher, wording: Wording): VoucherWords {
  const { t, format, hotspotName, currency, address } = wording;
  const { code, password, plan, validity, timeLimit, dataLimit, price } = voucher;
  const login: Labelled[] = [{ label: t(code === password ? 'card.code' : 'card.username'), value: code }];
  if (password !== code && password !== '') login.push({ label: t('card.password'), value: password });
  const terms = [
    validity > 0 && t('card.validity', { time: format.duration(validity, ALL_PARTS) }),
    timeLimit > 0 && t('card.timeLimit', { time: format.duration(timeLimit, ALL_PARTS) }),
    dataLimit > 0 && format.bytes(dataLimit),
  ];
  const link = address && loginLink(address, voucher);
  return {
    title: hotspotName || t('card.untitled'),
    login,
    plan: plan === 'default' ? '' : plan,
    terms: terms.filter((term) => term !== false),
    price: price > 0 ? format.money(price, currency) : '',
    where: address ? t('card.where', { address: address.replace('http://', '') }) : '',
    link: link && link.length <= LONGEST_LINK ? link : undefined,
  };
}

export function voucherMessage(voucher: ReadableVoucher, wording: Wording, linkWorks: boolean): string {
  const { t } = wording;
  const { title, login, plan, terms, price, where, link } = voucherWords(voucher, wording);
  const lines = [
    title,
    ...login.map((line) => t('card.labelled', { ...line })),
    [plan, ...terms, price].filter(Boolean).join(' · '),
    link && linkWorks ? t('card.link', { link }) : where,
  ];
  return lines.filter(Boolean).join('\n');
}
