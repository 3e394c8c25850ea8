import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterMode } from '@/connection/counter-mode';
import { QueryView } from '@/connection/query-view';
import { useProfiles } from '@/connection/router-data';
import { TenderChips } from '@/connection/tender-chips';
import { useRouterTarget } from '@/connection/use-router-target';
import { useMoney } from '@/connection/use-site';
import type { Tender } from '@/hotspot/books/entry';
import { changePlan } from '@/hotspot/check/fixes';
import { keepOutOfStock, renew } from '@/hotspot/check/renew';
import { cardPrice, readPlanHeader, termsOf } from '@/hotspot/plan';
import { countLosingExpiry } from '@/hotspot/users/expiry-risks';
import type { Profile } from '@/routeros/menus/profiles';
import type { UserDetail } from '@/routeros/menus/users';
import { ExplainedError } from '@/ui/feedback/error-text';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { Select } from '@/ui/forms/select';
import { useAction } from '@/ui/hooks/use-action';
import { Facts } from '@/ui/layout/facts';
import { Text } from '@/ui/text';
import { LeftToRepairNotice } from '../expiry/left-to-repair-notice';
import { PlanTroubleNotice } from '../expiry/plan-trouble-notice';
import { useLimitsForm } from '../voucher-terms/use-limits-form';
import { useSoldLimits, type PlanLimits } from '../voucher-terms/use-sold-limits';
import { FixSheet, type FixSheetProps } from './fix-sheet';
import { useIssuedCode } from './use-records';

interface PlanChoice {
  plan: Profile | undefined;
  allProfiles: readonly Profile[];
  /** Throws the reminder to choose one. */
  chosen: () => Profile;
  field: ReactNode;
}

function usePlanChoice(shown: UserDetail): PlanChoice {
  const { t } = useTranslation('check');
  const allProfiles = useProfiles().data ?? [];
  const [picked, setPicked] = useState<Profile>();
  const plan = allProfiles.find(({ name }) => name === (picked?.name ?? shown.profile));
  function chosen(): Profile {
    if (!plan) throw new ExplainedError(t('plan.choose'));
    return plan;
  }
  const field = (
    <Select
      label={t('story.plan')}
      options={allProfiles.map((value) => ({ value, label: value.name }))}
      value={plan}
      onChange={setPicked}
    />
  );
  return { plan, allProfiles, chosen, field };
}

/** Stands in for the limits until the plan's cards have been read. */
function ReadingCards({ limits }: { limits: PlanLimits }): ReactNode {
  return <QueryView query={{ ...limits, data: undefined }} />;
}

export function RenewSheet(props: FixSheetProps): ReactNode {
  const { shown, status, fix, onClose } = props;
  const { t } = useTranslation(['check', 'connection']);
  const format = useFormat();
  const money = useMoney();
  const target = useRouterTarget();
  const [tender, setTender] = useState<Tender>('cash');
  const card = useIssuedCode(shown.name);
  const { plan, chosen, field } = usePlanChoice(shown);
  const planLimits = useSoldLimits(plan ? [plan] : []);
  const sold = planLimits.of(plan, { user: shown, batch: card?.batch });
  const form = useLimitsForm(sold);
  const atCounter = useCounterMode() !== undefined;
  const action = useAction(() =>
    form.submit(async (limits) => {
      const profile = chosen();
      if (sold?.ask) await planLimits.remember(profile, limits);
      await keepOutOfStock(target.storage, card);
      const amount = cardPrice(termsOf(profile));
      await fix('renew', () => renew(target, shown, { ...limits, profile: profile.name, amount, tender }));
      onClose();
    }),
  );

  const terms = termsOf(plan);
  const waiting = plan !== undefined && !sold;
  // A cashier sells a plan as it is, and never a profile without a price.
  const forOwner = atCounter && (sold?.ask === true || cardPrice(terms) === 0);
  return (
    <FixSheet {...props} name="renew" action={action} waiting={waiting || forOwner}>
      {field}
      <Facts
        facts={[
          [t('renew.price'), cardPrice(terms) > 0 ? money(cardPrice(terms)) : undefined],
          [t('renew.validity'), terms.validity > 0 ? format.duration(terms.validity) : undefined],
        ]}
      />
      {cardPrice(terms) > 0 && <TenderChips value={tender} onChange={setTender} />}
      {waiting ? <ReadingCards limits={planLimits} /> : !atCounter && form.fields}
      {forOwner && <Notice title={t('connection:ownerOnly')} />}
      <Text color="muted">{t('renew.sale')}</Text>
      {status.stage !== 'finished' && (
        <Notice tone="warning" {...t('renew.stillRunning', { returnObjects: true })} />
      )}
      <PlanTroubleNotice profile={plan} />
    </FixSheet>
  );
}

export function ChangePlanSheet(props: FixSheetProps): ReactNode {
  const { shown, status, fix, onClose } = props;
  const { t } = useTranslation('check');
  const target = useRouterTarget();
  const { plan, allProfiles, chosen, field } = usePlanChoice(shown);
  const taken = status.stage === 'unused' && plan && readPlanHeader(plan.onLogin) ? plan : undefined;
  const planLimits = useSoldLimits(taken ? [taken] : []);
  const sold = planLimits.of(taken);
  const form = useLimitsForm(sold);
  const action = useAction(() =>
    form.submit(async (limits) => {
      const profile = chosen();
      if (sold?.ask) await planLimits.remember(profile, limits);
      await fix('changePlan', () => changePlan(target, shown, profile.name));
      onClose();
    }),
  );
  return (
    <FixSheet {...props} name="changePlan" action={action}>
      {field}
      {sold?.ask && form.fields}
      <Text color="muted">{t(status.stage === 'unused' ? 'plan.unused' : 'plan.started')}</Text>
      {status.stage === 'finished' && (
        <Notice tone="warning" {...t('plan.finished', { returnObjects: true })} />
      )}
      {plan && countLosingExpiry([shown], plan, allProfiles) > 0 && (
        <Notice tone="warning" title={t('plan.stopsExpiry')} />
      )}
      {plan && <LeftToRepairNotice user={shown} target={plan} allProfiles={allProfiles} />}
    </FixSheet>
  );
}
