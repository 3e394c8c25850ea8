import type { TFunction } from 'i18next';
import type { ReadableCard } from '@/hotspot/printing/card';
import { loginLink } from '@/hotspot/printing/login-link';
import type { Labelled, VoucherWords } from '@/hotspot/printing/voucher-words';
import { planColour } from '@/hotspot/profiles/plan-colour';
import { limitsOf, type Limits } from '@/hotspot/voucher/limits';
import type { Site } from '@/storage/tables/sites';
import type { Format } from '@/ui/format/format';
import { aroundExact, inReadingOrder } from '@/ui/translations/reading-order';

export interface Wording extends Pick<
  Site,
  'hotspotName' | 'currency' | 'wifiName' | 'ownLine' | 'planColours'
> {
  t: TFunction<'printing'>;
  format: Format;
  address: string | undefined;
  /** The hotspot refuses a login by link, so none is offered. */
  linkFails: boolean;
}

/** Every part of a duration: a customer is owed the minutes too. */
const ALL_PARTS = 4;
/** A QR code holds about twice this, by when no camera could read it. */
const LONGEST_LINK = 1000;

const typedAddress = (address: string): string => address.replace('http://', '');

export function limitWords(limits: Partial<Limits>, t: Wording['t'], format: Format): string[] {
  const { timeLimit, dataLimit, uploadLimit, downloadLimit } = limitsOf(limits);
  return [
    timeLimit > 0 && t('card.timeLimit', { time: format.duration(timeLimit, ALL_PARTS) }),
    dataLimit > 0 && format.bytes(dataLimit),
    downloadLimit > 0 && t('card.downloadLimit', { amount: format.bytes(downloadLimit) }),
    uploadLimit > 0 && t('card.uploadLimit', { amount: format.bytes(uploadLimit) }),
  ].filter((words) => words !== false);
}

export function termWords(
  terms: Partial<Limits> & { validity: number },
  t: Wording['t'],
  format: Format,
): string[] {
  const validity =
    terms.validity > 0 ? [t('card.validity', { time: format.duration(terms.validity, ALL_PARTS) })] : [];
  return [...validity, ...limitWords(terms, t, format)];
}

export function voucherWords(voucher: ReadableCard, wording: Wording): VoucherWords {
  const { t, format, hotspotName, currency, address, linkFails, wifiName, ownLine = '' } = wording;
  const { code, password, plan, price, number } = voucher;
  const codeAlone = password === code || password === '';
  const login: Labelled[] = [{ label: t(codeAlone ? 'card.code' : 'card.username'), value: code }];
  if (!codeAlone) login.push({ label: t('card.password'), value: password });
  const link = address && !linkFails && loginLink(address, voucher);
  return {
    title: hotspotName || t('card.untitled'),
    login,
    plan: plan === 'default' ? '' : plan,
    colour: planColour(wording, plan),
    terms: termWords(voucher, t, format),
    price: price > 0 ? format.money(price, currency) : '',
    number: number === undefined ? '' : t('card.number', { number }),
    network: wifiName ? t('card.network', { name: wifiName }) : '',
    ownLine,
    where: address ? t('card.where', { address: typedAddress(address) }) : '',
    link: link && link.length <= LONGEST_LINK ? link : undefined,
  };
}

export function voucherMessage(voucher: ReadableCard, wording: Wording, linkWorks: boolean): string {
  const { t, address } = wording;
  const { title, login, plan, terms, price, link, network, ownLine } = voucherWords(voucher, wording);
  const lines = [
    inReadingOrder(title),
    ...login.map(({ label, value }) =>
      aroundExact((exact) => t('card.labelled', { label, value: exact }), value),
    ),
    inReadingOrder([plan, ...terms, price].filter(Boolean).join(' · ')),
    inReadingOrder(network),
    link && linkWorks
      ? aroundExact((exact) => t('card.link', { link: exact }), link)
      : address && aroundExact((exact) => t('card.where', { address: exact }), typedAddress(address)),
    inReadingOrder(ownLine),
  ];
  return lines.filter(Boolean).join('\n');
}
