import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RouterChoiceField } from '@/connection/router-choice-field';
import { useMoney } from '@/connection/use-site';
import { cardPrice, termsOf } from '@/hotspot/plan';
import { scriptOwner } from '@/hotspot/scripts/script-owner';
import { isDeletedProfile } from '@/hotspot/users/user-list';
import type { Profile } from '@/routeros/menus/profiles';
import type { UserDetail } from '@/routeros/menus/users';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { SelectField } from '@/ui/forms/fields';
import { Text } from '@/ui/text';
import { PlanTroubleNotice } from '../expiry/plan-trouble-notice';
import { StoppageNotice } from '../setup/use-stoppage';
import { LimitFields } from './limit-fields';
import type { UserForm } from './user-form';

export interface FieldsProps {
  form: UserForm;
  allProfiles: readonly Profile[];
  /** The user being edited. */
  opened?: UserDetail;
}

export function useChosenProfile({ form, allProfiles }: FieldsProps): Profile | undefined {
  const chosen = useWatch({ control: form.control, name: 'profile' });
  return allProfiles.find(({ name }) => name === chosen);
}

/** The profile, the limits and the server, which one user and a batch have alike. */
export function PlanFields({ form, allProfiles, opened }: FieldsProps): ReactNode {
  const { t } = useTranslation(['vouchers', 'users', 'common']);
  const format = useFormat();
  const money = useMoney();
  const { control } = form;
  const profile = useChosenProfile({ form, allProfiles });

  function offerOf(plan: Profile): string {
    const terms = termsOf(plan);
    const price = cardPrice(terms) > 0 && money(cardPrice(terms));
    const validity = terms.validity > 0 && t('form.validFor', { duration: format.duration(terms.validity) });
    return [price, validity].filter(Boolean).join(' · ');
  }
  const orphaned = !profile && isDeletedProfile(form.getValues('profile'));
  const owner = profile && scriptOwner(profile);

  return (
    <>
      <SelectField
        control={control}
        name="profile"
        label={t('form.profile')}
        hint={orphaned ? t('form.profileDeleted') : profile && offerOf(profile)}
        options={allProfiles.map((option) => ({
          value: option.name,
          label: option.name,
          detail: offerOf(option),
        }))}
      />
      {owner === 'foreign' && <Notice tone="warning" {...t('form.foreignScript', { returnObjects: true })} />}
      {owner === 'mikhmon' && (
        <Text kind="small" color="warning">
          {t('form.mikhmonScript')}
        </Text>
      )}
      <StoppageNotice />
      {profile && <PlanTroubleNotice profile={profile} />}
      <LimitFields form={form} opened={opened} />
      <RouterChoiceField control={control} name="server" />
    </>
  );
}
