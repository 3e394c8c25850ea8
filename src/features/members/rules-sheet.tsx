import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readTypedInteger } from '@/hotspot/input/typed-text';
import { isPastGrace, type Member } from '@/hotspot/members/member';
import { kindsOf, type Offer } from '@/hotspot/members/roster';
import { MOST_GRACE_DAYS } from '@/hotspot/members/suspension/watch';
import { CancelOr } from '@/ui/controls/cancel-or';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { showToast } from '@/ui/feedback/toast';
import { SelectField, TextField, ToggleField } from '@/ui/forms/fields';
import { wholeNumber } from '@/ui/forms/rules';
import { useAction } from '@/ui/hooks/use-action';
import { Sheet } from '@/ui/overlays/sheet';
import { useToday } from './use-members';
import { useKeepWatch } from './watch-notice';

const resolver = arktypeResolver(
  type({ suspends: 'boolean', graceDays: wholeNumber(0, MOST_GRACE_DAYS), latePlan: 'string' }),
);

interface Props {
  offer: Offer;
  members: readonly Member[];
  onClose: () => void;
}

export function RulesSheet({ offer, members, onClose }: Props): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const today = useToday();
  const keep = useKeepWatch();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { ...offer.rules, graceDays: String(offer.rules.graceDays) },
  });
  const [suspends, days] = useWatch({ control, name: ['suspends', 'graceDays'] });
  const rules = { ...offer.rules, suspends, graceDays: readTypedInteger(days) ?? Infinity };
  const cutOff = members.filter(
    ({ suspendedBy, period }) => !suspendedBy && isPastGrace(period.due, { today, rules }),
  );
  const save = useAction(
    handleSubmit(async (chosen) => {
      await keep(kindsOf(offer), chosen);
      showToast(t('common:saved'));
      onClose();
    }),
  );
  const paidFor = new Set(members.filter(({ kind }) => kind === 'pppoe').map(({ plan }) => plan));
  const latePlans = offer.plans.pppoe?.filter(
    ({ name, offered }) => name === offer.rules.latePlan || (offered && !paidFor.has(name)),
  );
  return (
    <Sheet
      title={t('rules.title')}
      onClose={save.busy ? undefined : onClose}
      footer={<CancelOr label={t('common:save')} busy={save.busy} onPress={save.start} onCancel={onClose} />}
    >
      <ToggleField
        control={control}
        name="suspends"
        label={t('rules.suspends')}
        hint={t('rules.suspendsHint')}
      />
      {suspends && (
        <TextField
          control={control}
          name="graceDays"
          label={t('rules.graceDays')}
          hint={t('rules.graceHint')}
          inputMode="numeric"
        />
      )}
      {suspends && latePlans && (
        <SelectField
          control={control}
          name="latePlan"
          label={t('rules.latePlan')}
          options={[
            { value: '', label: t('rules.disable') },
            ...latePlans.map(({ name }) => ({ value: name, label: t('rules.move', { plan: name }) })),
          ]}
        />
      )}
      {cutOff.length > 0 && <Notice tone="warning" title={t('cutOff', { total: cutOff.length })} />}
      <ErrorNotice error={save.error} />
    </Sheet>
  );
}
