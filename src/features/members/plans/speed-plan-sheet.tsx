import { arktypeResolver } from '@hookform/resolvers/arktype';
import { useQueryClient } from '@tanstack/react-query';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useRouterQuery } from '@/connection/use-router-query';
import { useSite } from '@/connection/use-site';
import { typedMoney } from '@/hotspot/input/typed-money';
import { LONGEST } from '@/hotspot/members/joining/sizes';
import { addSpeedPlan, editSpeedPlan, type SpeedPlan } from '@/hotspot/members/logins/speed-plans';
import { burstExceeded, readRateLimit, typedSpeed, writeRateLimit } from '@/hotspot/profiles/speed';
import { readChoices } from '@/routeros/menus/choices';
import { CancelOr } from '@/ui/controls/cancel-or';
import { ErrorNotice } from '@/ui/feedback/notice';
import { currencyDecimals } from '@/ui/format/format';
import { SelectField, TextField } from '@/ui/forms/fields';
import { moneyText, requiredText, speedText } from '@/ui/forms/rules';
import { useAction } from '@/ui/hooks/use-action';
import { Sheet } from '@/ui/overlays/sheet';
import { OFFER_KEY } from '../use-members';

interface Props {
  /** Absent for a new one. */
  plan?: SpeedPlan;
  model: SpeedPlan | undefined;
  onClose: () => void;
}

export function SpeedPlanSheet({ plan, model, onClose }: Props): ReactNode {
  const { t } = useTranslation(['members', 'common', 'connection', 'profiles']);
  const { run } = useConnection();
  const queries = useQueryClient();
  const { data: pools = [] } = useRouterQuery({
    key: ['choices', 'addressPool'],
    read: (asked) => readChoices(asked, 'addressPool'),
  });
  const before = readRateLimit(plan?.rateLimit ?? '');
  const pool = (plan ?? model)?.addressPool ?? '';
  const rules = type({
    name: requiredText(LONGEST.name),
    download: speedText,
    upload: speedText,
    price: moneyText(currencyDecimals(useSite().currency)),
    addressPool: requiredText(Infinity),
  });
  const { control, handleSubmit, setError } = useForm({
    resolver: arktypeResolver(rules),
    defaultValues: {
      name: plan?.name ?? '',
      download: typedSpeed(before?.download ?? 0),
      upload: typedSpeed(before?.upload ?? 0),
      price: typedMoney(plan?.price ?? 0),
      addressPool: pool,
    },
  });
  const save = useAction(
    handleSubmit(async ({ download, upload, ...values }) => {
      const speed = { download, upload, extras: before?.extras ?? '' };
      for (const way of ['download', 'upload'] as const) {
        const burst = speed[way] !== before?.[way] && burstExceeded(speed, way);
        if (burst) return setError(way, { message: t('plans.overBurst', { burst: typedSpeed(burst) }) });
      }
      const fields = { ...values, rateLimit: writeRateLimit(speed) };
      await (plan ? editSpeedPlan(run, plan, fields) : addSpeedPlan(run, fields, model));
      await queries.invalidateQueries({ queryKey: OFFER_KEY });
      onClose();
    }),
  );
  return (
    <Sheet
      title={plan?.name ?? t('plans.new')}
      onClose={save.busy ? undefined : onClose}
      footer={<CancelOr label={t('common:save')} busy={save.busy} onPress={save.start} onCancel={onClose} />}
    >
      {!plan && <TextField control={control} name="name" label={t('fields.name')} />}
      <TextField control={control} name="price" label={t('fields.price')} inputMode="decimal" />
      <TextField
        control={control}
        name="download"
        label={t('plans.download')}
        placeholder={t('common:noLimit')}
        hint={t('profiles:invalid.speed')}
      />
      <TextField
        control={control}
        name="upload"
        label={t('plans.upload')}
        placeholder={t('common:noLimit')}
        hint={plan && t('plans.later')}
      />
      <SelectField
        control={control}
        name="addressPool"
        label={t('connection:choices.addressPool.label')}
        options={[...new Set([...pools, pool])].filter(Boolean).map((value) => ({ value, label: value }))}
      />
      <ErrorNotice error={save.error} />
    </Sheet>
  );
}
