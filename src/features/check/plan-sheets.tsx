import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type } from 'arktype';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfiles } from '@/connection/router-data';
import { useRouterTarget } from '@/connection/use-router-target';
import { useMoney } from '@/connection/use-site';
import { changePlan } from '@/hotspot/check/fixes';
import { keepOutOfStock, limitsOn, renew } from '@/hotspot/check/renew';
import { typedDuration } from '@/hotspot/input/typed-duration';
import { typedSize } from '@/hotspot/input/typed-size';
import { cardPrice, countsSales, termsOf } from '@/hotspot/plan';
import { countLosingExpiry } from '@/hotspot/users/expiry-risks';
import type { Profile } from '@/routeros/menus/profiles';
import type { UserDetail } from '@/routeros/menus/users';
import { ExplainedError } from '@/ui/feedback/error-text';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { TextField } from '@/ui/forms/fields';
import { durationText, sizeText } from '@/ui/forms/rules';
import { Select } from '@/ui/forms/select';
import { useStorage } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
import { Grid } from '@/ui/layout';
import { Facts } from '@/ui/layout/facts';
import { Text } from '@/ui/text';
import { PlanTroubleNotice } from '../expiry/plan-trouble-notice';
import { FixSheet, type FixSheetProps } from './fix-sheet';
import { useFix } from './use-fix';
import { useIssuedCode } from './use-records';

interface PlanChoice {
  plan: Profile | undefined;
  allProfiles: readonly Profile[];
  /** Throws the reminder to choose one. */
  chosenName: () => string;
  field: ReactNode;
}

function usePlanChoice(shown: UserDetail, onChange?: (plan: Profile) => void): PlanChoice {
  const { t } = useTranslation('check');
  const allProfiles = useProfiles().data ?? [];
  const [picked, setPicked] = useState<Profile>();
  const plan = allProfiles.find(({ name }) => name === (picked?.name ?? shown.profile));
  function chosenName(): string {
    if (!plan) throw new ExplainedError(t('plan.choose'));
    return plan.name;
  }
  const field = (
    <Select
      label={t('story.plan')}
      options={allProfiles.map((value) => ({ value, label: value.name }))}
      value={plan}
      onChange={(next) => {
        setPicked(next);
        onChange?.(next);
      }}
    />
  );
  return { plan, allProfiles, chosenName, field };
}

const resolver = arktypeResolver(type({ timeLimit: durationText, dataLimit: sizeText }));

export function RenewSheet(props: FixSheetProps): ReactNode {
  const { shown, status, onClose } = props;
  const { t } = useTranslation(['check', 'common']);
  const format = useFormat();
  const money = useMoney();
  const storage = useStorage();
  const fix = useFix();
  const card = useIssuedCode(shown.name);
  function typedLimits(profile: Profile | undefined): { timeLimit: string; dataLimit: string } {
    const { timeLimit, dataLimit } = limitsOn(profile, shown, card);
    return { timeLimit: typedDuration(timeLimit), dataLimit: typedSize(dataLimit) };
  }
  const { plan, chosenName, field } = usePlanChoice(shown, (next) => reset(typedLimits(next)));
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: typedLimits(plan) });
  const action = useAction(() =>
    handleSubmit(async (limits) => {
      const profile = chosenName();
      await keepOutOfStock(storage, card);
      await fix('renew', (run) => renew(run, shown, { ...limits, profile }));
      onClose();
    })(),
  );

  const terms = termsOf(plan);
  const noLimit = t('common:noLimit');
  return (
    <FixSheet {...props} name="renew" action={action}>
      {field}
      <Facts
        facts={[
          [t('renew.price'), cardPrice(terms) > 0 ? money(cardPrice(terms)) : undefined],
          [t('renew.validity'), terms.validity > 0 ? format.duration(terms.validity) : undefined],
        ]}
      />
      <Grid>
        <TextField control={control} name="timeLimit" label={t('renew.timeLimit')} placeholder={noLimit} />
        <TextField control={control} name="dataLimit" label={t('renew.dataLimit')} placeholder={noLimit} />
      </Grid>
      <Text color="muted">{t(countsSales(terms) ? 'renew.sale' : 'renew.noSale')}</Text>
      {status.stage !== 'finished' && (
        <Notice tone="warning" {...t('renew.stillRunning', { returnObjects: true })} />
      )}
      <PlanTroubleNotice profile={plan} />
    </FixSheet>
  );
}

export function ChangePlanSheet(props: FixSheetProps): ReactNode {
  const { shown, status, onClose } = props;
  const { t } = useTranslation('check');
  const fix = useFix();
  const target = useRouterTarget();
  const { plan, allProfiles, chosenName, field } = usePlanChoice(shown);
  const action = useAction(async () => {
    const profile = chosenName();
    await fix('changePlan', () => changePlan(target, shown, profile));
    onClose();
  });
  return (
    <FixSheet {...props} name="changePlan" action={action}>
      {field}
      <Text color="muted">{t(status.stage === 'unused' ? 'plan.unused' : 'plan.started')}</Text>
      {status.stage === 'finished' && (
        <Notice tone="warning" {...t('plan.finished', { returnObjects: true })} />
      )}
      {plan && countLosingExpiry([shown], plan, allProfiles) > 0 && (
        <Notice tone="warning" title={t('plan.stopsExpiry')} />
      )}
    </FixSheet>
  );
}
