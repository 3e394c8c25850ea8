import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useAccess } from '@/connection/use-access';
import { useRouterTarget } from '@/connection/use-router-target';
import { useSalesSync } from '@/connection/use-sales';
import { putBackVanished, writeOffVanished } from '@/hotspot/stock/settle-vanished';
import type { Stock } from '@/hotspot/stock/stock';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { useAction } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';
import { ProgressSheet, useTrackedWork } from '@/ui/overlays/progress-sheet';

const CODES_SHOWN = 12;

/** Offers to put back codes that the router has lost. */
export function VanishedNotice({ vanished }: Pick<Stock, 'vanished'>): ReactNode {
  const { t } = useTranslation('batches');
  const { router } = useConnection();
  const target = useRouterTarget();
  const confirm = useConfirm();
  const { canWrite } = useAccess();
  const sync = useSalesSync('report', {});
  const [work, track] = useTrackedWork();
  const count = vanished.length;

  async function putBack(): Promise<void> {
    const { outcomes, stoppedBy } = await track(t('vanished.working'), count, (options) =>
      putBackVanished(target, vanished, options),
    );
    const error = stoppedBy ?? outcomes.find((outcome) => outcome.state === 'failed')?.error;
    if (error) throw error;
  }

  const { start, error } = useAction(async (choice: 'putBack' | 'writeOff') => {
    const agreed = await confirm({
      title: t(`vanished.${choice}.title`),
      text: t(`vanished.${choice}.text`, { router: router.name }),
      confirm: t(`vanished.${choice}.confirm`),
    });
    if (!agreed) return;
    await (choice === 'putBack' ? putBack() : writeOffVanished(target, vanished));
  });

  if (work) return <ProgressSheet {...work} />;
  // Until the sales are in, a voucher that was used up looks lost too.
  if (count === 0 || sync.data === undefined) return null;
  const codes = vanished.slice(0, CODES_SHOWN).join(' ') + (count > CODES_SHOWN ? ' …' : '');
  const choices = canWrite ? (['writeOff', 'putBack'] as const) : [];
  return (
    <Notice
      tone="danger"
      title={t('vanished.title', { count })}
      text={`${t('vanished.text')}\n${codes}`}
      actions={choices.map((choice) => ({
        label: t(`vanished.${choice}.start`),
        onPress: () => start(choice),
      }))}
    >
      <ErrorNotice error={error} />
    </Notice>
  );
}
