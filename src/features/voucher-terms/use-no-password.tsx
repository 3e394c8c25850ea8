import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '@/connection/use-access';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import { useSite } from '@/connection/use-site';
import { rememberNoPassword, stockLacksPasswords } from '@/hotspot/stock/no-password';
import { Button } from '@/ui/controls/button';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';

interface NoPassword {
  mayAsk: boolean;
  /** Whether new codes go without a password. It asks once where the stock does; undefined if that is left open. */
  settle: () => Promise<boolean | undefined>;
  sheet: ReactNode;
}

export function useNoPassword(): NoPassword {
  const { t } = useTranslation('sell');
  const target = useRouterTarget();
  const { noPassword } = useSite();
  const { canWrite, canReadPasswords } = useAccess();
  const enabled = noPassword === undefined && canWrite && canReadPasswords;
  const stock = useRouterQuery({
    key: ['stock-passwords'],
    read: stockLacksPasswords,
    freshSeconds: 600,
    enabled,
  });
  const [open, setOpen] = useState<{ answer: (value?: boolean) => void }>();

  async function settle(): Promise<boolean | undefined> {
    if (!enabled) return noPassword ?? false;
    if (!(stock.data ?? (await stock.refetch({ cancelRefetch: false, throwOnError: true })).data))
      return false;
    const answer = await new Promise<boolean | undefined>((resolve) => setOpen({ answer: resolve }));
    setOpen(undefined);
    if (answer !== undefined) await rememberNoPassword(target, answer);
    return answer;
  }
  const sheet = open && (
    <Sheet
      title={t('noPassword.title')}
      onClose={() => open.answer()}
      footer={
        <>
          <Button grow label={t('noPassword.keep')} onPress={() => open.answer(false)} />
          <Button grow kind="primary" label={t('noPassword.label')} onPress={() => open.answer(true)} />
        </>
      }
    >
      <Text>{t('noPassword.text')}</Text>
    </Sheet>
  );
  return { mayAsk: enabled, settle, sheet };
}
