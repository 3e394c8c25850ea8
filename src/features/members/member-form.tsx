import { arktypeResolver } from '@hookform/resolvers/arktype';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useMoney, useSite } from '@/connection/use-site';
import { ALPHABETS, randomText } from '@/hotspot/batches/codes';
import { isoDay } from '@/hotspot/days';
import { typedMoney } from '@/hotspot/input/typed-money';
import type { LoginDetail } from '@/hotspot/members/logins/login-kind';
import type { Member } from '@/hotspot/members/member';
import { kindsOf, planOf, type Offer } from '@/hotspot/members/roster';
import type { WallTime } from '@/routeros/values/wall-time';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { currencyDecimals } from '@/ui/format/format';
import { EnterSubmits } from '@/ui/forms/enter-submits';
import { ChipsField, SelectField, TextField } from '@/ui/forms/fields';
import { Column } from '@/ui/layout';
import { memberRules, type MemberValues } from './member-form-rules';
import { useToday } from './use-members';
import { useSaveMember } from './use-save-member';

interface Props {
  title: string;
  /** Absent for a new one. */
  member?: Member<LoginDetail>;
  offer: Offer;
}

function startingValues({ member, offer }: Props, today: WallTime): MemberValues {
  return {
    kind: member?.kind ?? kindsOf(offer).at(-1) ?? 'hotspot',
    name: member?.name ?? '',
    phone: member?.phone ?? '',
    login: member?.login.name ?? '',
    password: member ? (member.login.password ?? '') : randomText(ALPHABETS.mixed, 8),
    plan: member?.plan ?? '',
    price: typedMoney(member?.price ?? 0),
    due: isoDay(member?.period.due ?? today),
    note: member?.note ?? '',
  };
}

export function MemberForm(props: Props): ReactNode {
  const { title, member, offer } = props;
  const { t } = useTranslation(['members', 'common']);
  const { canWrite } = useAccess();
  const money = useMoney();
  const today = useToday();
  const [defaultValues] = useState(() => startingValues(props, today));
  const form = useForm({
    resolver: arktypeResolver(memberRules(!member, currencyDecimals(useSite().currency))),
    defaultValues,
  });
  const { control, setValue } = form;
  const save = useSaveMember(form, member);
  const [kind, plan] = useWatch({ control, name: ['kind', 'plan'] });
  const chosen = planOf({ kind, plan }, offer);
  const isOtherKinds = !member && plan !== '' && !chosen;
  useEffect(() => void (isOtherKinds && setValue('plan', '')), [isOtherKinds, setValue]);

  const kinds = kindsOf(offer);
  const isForUnpaid = (name: string): boolean => kind === 'pppoe' && name === offer.rules.latePlan;
  const plans =
    offer.plans[kind]?.filter(({ name, offered }) => name === plan || (offered && !isForUnpaid(name))) ?? [];
  const field = (name: keyof MemberValues) => ({ control, name, label: t(`fields.${name}`) });
  return (
    <RouterScreen
      neverStale
      title={title}
      footer={
        <Column grow gap="sm">
          <ErrorNotice error={save.error} />
          <Button
            kind="primary"
            label={t('common:save')}
            disabled={!canWrite}
            busy={save.busy}
            onPress={save.start}
          />
        </Column>
      }
    >
      <ReadOnlyNotice />
      <EnterSubmits value={canWrite ? save.start : undefined}>
        <TextField {...field('name')} autoCapitalize="words" />
        <TextField {...field('phone')} inputMode="tel" />
        {!member && kinds.length > 1 && (
          <ChipsField
            {...field('kind')}
            options={kinds.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          />
        )}
        {!member && <TextField {...field('login')} />}
        <TextField {...field('password')} />
        <SelectField
          {...field('plan')}
          options={plans.map(({ name, price }) => ({
            value: name,
            label: name,
            detail: price > 0 ? money(price) : undefined,
          }))}
        />
        <TextField
          {...field('price')}
          inputMode="decimal"
          placeholder={typedMoney(chosen?.price ?? 0)}
          hint={t('form.priceHint')}
        />
        <TextField {...field('due')} hint={t(member ? 'form.dueHint' : 'form.firstDueHint')} />
        <TextField {...field('note')} autoCapitalize="sentences" />
      </EnterSubmits>
    </RouterScreen>
  );
}
