import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PROFILES_KEY } from '@/connection/router-data';
import { useRouterTarget } from '@/connection/use-router-target';
import { freeFromDevice } from '@/hotspot/check/fixes';
import { savePlan, type ConsentRequest } from '@/hotspot/expiry/save-plan';
import type { Profile } from '@/routeros/menus/profiles';
import { Button } from '@/ui/controls/button';
import { ExplainedError } from '@/ui/feedback/error-text';
import { ErrorNotice } from '@/ui/feedback/notice';
import { useAction } from '@/ui/hooks/use-action';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { PlanConsentDialog } from '../expiry/plan-consent-dialog';
import type { FixSheetProps } from './fix-sheet';

/** For a plan whose script would never tie the code again. */
export function FreeSheet({ shown, plan, fix, onClose }: FixSheetProps & { plan: Profile }): ReactNode {
  const { t } = useTranslation(['check', 'expiry']);
  const target = useRouterTarget();
  const queries = useQueryClient();
  const [request, setRequest] = useState<ConsentRequest>();

  async function free(): Promise<void> {
    await fix('free', (run) => freeFromDevice(run, shown));
    onClose();
  }
  const forGood = useAction(free);
  const takeOver = useAction(async (consent?: ConsentRequest) => {
    setRequest(undefined);
    const outcome = await savePlan(target, { id: plan.id, fields: {}, takeOver: true }, consent).finally(
      () => void queries.invalidateQueries({ queryKey: PROFILES_KEY }),
    );
    if (outcome.kind === 'cannot-enforce')
      throw new ExplainedError(t(`expiry:cannotEnforce.${outcome.reason}`));
    if (outcome.kind === 'needs-consent') setRequest(outcome);
    else await free();
  });

  if (request)
    return (
      <PlanConsentDialog
        request={request}
        onConfirm={() => takeOver.start(request)}
        onDismiss={() => setRequest(undefined)}
      />
    );
  return (
    <Sheet
      title={t('fix.free')}
      onClose={forGood.busy || takeOver.busy ? undefined : onClose}
      footer={
        <>
          <Button
            grow
            label={t('free.forGood')}
            disabled={takeOver.busy}
            busy={forGood.busy}
            onPress={forGood.start}
          />
          <Button
            grow
            kind="primary"
            label={t('free.takeOver')}
            disabled={forGood.busy}
            busy={takeOver.busy}
            onPress={() => takeOver.start()}
          />
        </>
      }
    >
      <ErrorNotice error={takeOver.error ?? forGood.error} />
      <Text>{t('free.text', { plan: plan.name })}</Text>
      <Text color="muted">{t('free.byAddress')}</Text>
    </Sheet>
  );
}
