import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useRouterTarget } from '@/connection/use-router-target';
import { saveShop } from '@/hotspot/books/shop';
import {
  planSetUp,
  setUpHotspot,
  STAGES,
  type SetUpOutcome,
  type SetUpPlan,
  type Stage,
} from '@/hotspot/new-hotspot/set-up';
import { scriptOf } from '@/hotspot/setup/change';
import { TIMER_MINUTES } from '@/hotspot/setup/undo-timer';
import type { Run } from '@/routeros/command';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { Progress } from '@/ui/feedback/progress';
import { showToast } from '@/ui/feedback/toast';
import { useFormat } from '@/ui/format/use-format';
import { useAction } from '@/ui/hooks/use-action';
import { Sheet } from '@/ui/overlays/sheet';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { Text } from '@/ui/text';
import { publishShopPage } from '../login-page/publish-shop-page';
import { Commands, StepLine, StepList } from '../setup/step-list';
import { SETUP_KEY } from '../setup/use-findings';
import { useLink } from '../setup/use-link';
import type { Filled } from './answers';

export interface Preview {
  /** With the rights that set-up needs. */
  run: Run;
  answers: Filled;
  plan: SetUpPlan;
}

interface Props {
  preview: Preview;
  onClose: () => void;
  onDone: () => void;
}

function PlanList({ plan, answers }: Omit<Preview, 'run'>): ReactNode {
  const { t } = useTranslation(['newHotspot', 'setup']);
  const format = useFormat();
  const { router } = useConnection();
  const prices = plan.plans.map(({ name, price }) => `${name}: ${format.money(price, answers.currency)}`);
  return (
    <>
      <Text kind="strong">{t('setup:sheet.steps', { router: router.name })}</Text>
      {plan.setsClock && <StepLine text={t('steps.clock')} />}
      <StepList change={plan.time} />
      {prices.length > 0 && <StepLine text={t('steps.plans')} detail={prices.join('\n')} />}
      <StepList change={plan.network} />
      <StepLine text={t('steps.page')} detail={answers.shopName} />
      <Text kind="small" color="muted">
        {t('safety', { minutes: TIMER_MINUTES })} {t('setup:sheet.undoable')}
      </Text>
      <Commands lines={[plan.time, plan.network].flatMap(scriptOf)} />
    </>
  );
}

function Failure({ outcome }: { outcome: Exclude<SetUpOutcome, { kind: 'done' }> }): ReactNode {
  const { t } = useTranslation(['newHotspot', 'setup', 'expiry']);
  if (outcome.kind === 'changed') return <Notice tone="warning" title={t('setup:sheet.changed')} />;
  if (outcome.kind === 'timed-out') return <Notice tone="danger" title={t('setup:timedOut')} />;
  const text =
    outcome.kind === 'cannot-enforce' ? t(`expiry:cannotEnforce.${outcome.reason}`) : t('needsConsent');
  return <Notice tone="danger" title={t('noPlans')} text={text} />;
}

/** The preview, the work and its outcome. */
export function SetUpSheet({ preview: { run, answers, plan: first }, onClose, onDone }: Props): ReactNode {
  const { t } = useTranslation(['newHotspot', 'setup', 'sell']);
  const target = { ...useRouterTarget(), run };
  const queries = useQueryClient();
  const { link, notice } = useLink();
  const [plan, setPlan] = useState(first);
  const [stage, onStage] = useState<Stage>('clock');
  const [outcome, setOutcome] = useState<SetUpOutcome>();
  const isPartlyDone = useRef(false);

  const work = useAction(async () => {
    const { shopName, wifiName, currency, password } = answers;
    setOutcome(undefined);
    await saveShop(target, { hotspotName: shopName, wifiName, currency });
    const rest = isPartlyDone.current ? await planSetUp(run, answers) : plan;
    isPartlyDone.current = true;
    const result = await setUpHotspot(target, rest, { ...link, password, publish: publishShopPage, onStage });
    if (result.kind === 'changed') setPlan(await planSetUp(run, answers));
    if (result.kind !== 'done') return setOutcome(result);
    // Sell must not open on the old answer, that there is no hotspot.
    queries.removeQueries({ queryKey: SETUP_KEY, predicate: ({ queryKey }) => queryKey[1] !== 'readiness' });
    void queries.invalidateQueries({ refetchType: 'none' });
    if (!result.published || result.refused.length > 0) return setOutcome(result);
    showToast(t('done', { wifiName }));
    onDone();
  });

  if (outcome?.kind === 'done') {
    const toSell = <Button grow kind="primary" label={t('sell:title')} onPress={onDone} />;
    return (
      <Sheet title={t('done', { wifiName: answers.wifiName })} onClose={onDone} footer={toSell}>
        {!outcome.published && <Notice tone="warning" title={t('notPublished')} />}
        {outcome.refused.map(({ purpose, subject }) => (
          <Notice
            key={purpose}
            tone="warning"
            title={t('refused', { value: subject })}
            text={t(`setup:steps.${purpose}.do`)}
          />
        ))}
      </Sheet>
    );
  }
  const title = t('setup:jobs.hotspot');
  return (
    <WorkSheet title={title} work={work} button={{ kind: 'primary', label: title }} onClose={onClose}>
      {work.busy ? (
        <>
          <Progress done={STAGES.indexOf(stage)} total={STAGES.length} label={t(`stages.${stage}`)} />
          {notice}
        </>
      ) : (
        <>
          {outcome && <Failure outcome={outcome} />}
          <PlanList plan={plan} answers={answers} />
        </>
      )}
    </WorkSheet>
  );
}
