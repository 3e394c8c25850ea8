import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type } from 'arktype';
import i18next from 'i18next';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfiles } from '@/connection/router-data';
import { useRouterTarget } from '@/connection/use-router-target';
import { addData, addTime } from '@/hotspot/check/top-up';
import { typedDuration } from '@/hotspot/input/typed-duration';
import { typedSize } from '@/hotspot/input/typed-size';
import { readSoldLimits } from '@/hotspot/stock/card-limits';
import { keepsOwnLimits } from '@/hotspot/stock/sold-limits';
import { ownTimeLimit } from '@/hotspot/voucher/ending';
import { DAY, HOUR, MINUTE } from '@/routeros/values/duration';
import { Chips } from '@/ui/controls/chips';
import { useFormat } from '@/ui/format/use-format';
import { DurationField } from '@/ui/forms/duration-field';
import { TextField } from '@/ui/forms/fields';
import { durationText, sizeText } from '@/ui/forms/rules';
import { useAction } from '@/ui/hooks/use-action';
import { Text } from '@/ui/text';
import { ClockNotice } from '../expiry/clock-notice';
import { FixSheet, type FixSheetProps } from './fix-sheet';
import { useIssuedCode } from './use-records';

const MB = 1024 ** 2;

const USUAL_TIMES = [30 * MINUTE, HOUR, 3 * HOUR, DAY];
const USUAL_SIZES = [100 * MB, 500 * MB, 1024 * MB].map(typedSize);

const resolverOf = (rule: typeof durationText) =>
  arktypeResolver(
    type({ amount: rule }).pipe((values, context) =>
      values.amount > 0
        ? values
        : context.error({ message: i18next.t('invalid.required'), relativePath: ['amount'] }),
    ),
  );
const RESOLVERS = { addTime: resolverOf(durationText), addData: resolverOf(sizeText) };

export function TopUpSheet(props: FixSheetProps & { name: keyof typeof RESOLVERS }): ReactNode {
  const { name, shown, status, fix, onClose } = props;
  const { t } = useTranslation('check');
  const format = useFormat();
  const target = useRouterTarget();
  const allProfiles = useProfiles().data ?? [];
  const batch = useIssuedCode(shown.name)?.batch;
  /** Before the top-up, so that the plan's limits are never learnt from a voucher that has had one. */
  async function soldTime(): Promise<number> {
    const plan = allProfiles.find((profile) => profile.name === shown.profile);
    if (!plan || (keepsOwnLimits(shown, plan) && ownTimeLimit(shown) !== undefined)) return 0;
    return (await readSoldLimits(target, plan, allProfiles, { user: shown, batch })).limits.timeLimit;
  }
  const { control, handleSubmit, setValue } = useForm({
    resolver: RESOLVERS[name],
    defaultValues: { amount: '' },
  });
  const typed = useWatch({ control, name: 'amount' });
  const action = useAction(() =>
    handleSubmit(async ({ amount }) => {
      await fix(name, async (run) => {
        const soldLimit = await soldTime();
        return name === 'addTime' ? addTime(run, shown, amount, soldLimit) : addData(run, shown, amount);
      });
      onClose();
    })(),
  );
  const AmountField = name === 'addTime' ? DurationField : TextField;
  const usual =
    name === 'addTime'
      ? USUAL_TIMES.map((time) => ({ value: typedDuration(time), label: format.duration(time) }))
      : USUAL_SIZES.map((size) => ({ value: size, label: size }));
  return (
    <FixSheet {...props} action={action}>
      {name === 'addTime' && <ClockNotice />}
      <AmountField
        control={control}
        name="amount"
        label={t(`topUp.${name}`)}
        onSubmitEditing={() => action.start()}
      />
      <Chips
        label={t('topUp.usual')}
        options={usual}
        selected={[typed]}
        onPress={(value) => setValue('amount', value, { shouldValidate: true })}
      />
      <Text color="muted">{t('topUp.noSale')}</Text>
      {status.online && <Text color="muted">{t('topUp.online')}</Text>}
    </FixSheet>
  );
}
