import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useRouterQuery } from '@/connection/use-router-query';
import { useSite } from '@/connection/use-site';
import { chooseLogin, readLoginPages, type Login, type LoginPage } from '@/hotspot/printing/login-link';
import { Notice } from '@/ui/feedback/notice';

/** Undefined until the router has answered or failed. */
export function useLoginPages(): readonly LoginPage[] | undefined {
  const query = useRouterQuery({ key: ['login-pages'], read: readLoginPages, freshSeconds: 60 });
  const settled = query.isFetched;
  return useMemo(() => query.data ?? (settled ? [] : undefined), [query.data, settled]);
}

/** Where customers log in. While `pending`, the address is still being asked of the router. */
export function useLogin(): Login & { pending: boolean } {
  const { loginAddress } = useSite();
  const pages = useLoginPages();
  if (!pages && !loginAddress) return { pending: true };
  return { ...chooseLogin(loginAddress, pages ?? []), pending: false };
}

/** Says why a QR code would not log a customer in, and nothing when it would. */
export function LoginNotice(): ReactNode {
  const { t } = useTranslation(['printing', 'site']);
  const { problem, address } = useLogin();
  const go = useGo();
  if (!problem) return null;
  return (
    <Notice
      tone="warning"
      icon="qrcode-remove"
      title={t(`login.${problem}.title`)}
      text={t(`login.${problem}.text`, { address })}
      actions={problem === 'no-pap' ? [] : [{ label: t('site:title'), onPress: () => go.push('site') }]}
    />
  );
}
