import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite } from '@/connection/use-site';
import type { ReadableCard } from '@/hotspot/printing/card';
import { useFormat } from '@/ui/format/use-format';
import { useLogin } from './use-login';
import { voucherMessage, type Wording } from './wording';

export function useWording(): Wording {
  const { t } = useTranslation('printing');
  const site = useSite();
  const format = useFormat();
  const { address, problem } = useLogin();
  const linkFails = problem === 'no-pap' || problem === 'no-https';
  return useMemo(() => ({ ...site, t, format, address, linkFails }), [t, format, site, address, linkFails]);
}

/** Writes a voucher as a message to its customer. */
export function useVoucherMessage(): (voucher: ReadableCard) => string {
  const wording = useWording();
  const { problem } = useLogin();
  return (voucher) => voucherMessage(voucher, wording, problem === undefined);
}
