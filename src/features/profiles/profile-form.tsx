import { arktypeResolver } from '@hookform/resolvers/arktype';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useSite } from '@/connection/use-site';
import { readPlanHeader } from '@/hotspot/plan';
import type { ProfileDraft } from '@/hotspot/profiles/changes';
import { planColour } from '@/hotspot/profiles/plan-colour';
import { readRateLimit } from '@/hotspot/profiles/speed';
import { scriptOwner } from '@/hotspot/scripts/script-owner';
import type { Profile } from '@/routeros/menus/profiles';
import { Button, IconButton } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { currencyDecimals } from '@/ui/format/format';
import { Toggle } from '@/ui/forms/toggle';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { Grid } from '@/ui/layout';
import { useTimeOffer } from '../setup/use-time-offer';
import { CopyPlan } from './copy-plan-sheet';
import { BasicFields, PlanFields } from './profile-fields';
import { profileRules, profileValues, type ProfileValues } from './profile-form-rules';
import { useDeleteProfile } from './use-delete-profile';
import { useSaveProfile } from './use-save-profile';

export function ProfileForm({ profile }: { profile: Profile | undefined }): ReactNode {
  const { t } = useTranslation(['profiles', 'common', 'expiry']);
  const { canWrite } = useAccess();
  const site = useSite();
  const { currency } = site;
  const resolver = useMemo(
    () => arktypeResolver(profileRules(profile, currencyDecimals(currency))),
    [profile, currency],
  );
  const defaultValues = profileValues(profile, profile && planColour(site, profile.name));
  const { control, handleSubmit, formState, setValue } = useForm<ProfileValues, unknown, ProfileDraft>({
    resolver,
    defaultValues,
  });
  const [validity, price, sellingPrice] = useWatch({ control, name: ['validity', 'price', 'sellingPrice'] });
  const [reachesStock, setReachesStock] = useState(false);
  const changesTerms =
    readPlanHeader(profile?.onLogin ?? '') !== undefined &&
    (validity !== defaultValues.validity ||
      price !== defaultValues.price ||
      sellingPrice !== defaultValues.sellingPrice);
  // Mikhmon cannot count sales without a validity, so there the switch being off was nobody's choice.
  const gainsValidity = validity.trim() !== '' && defaultValues.validity === '';
  useEffect(() => {
    if (gainsValidity) setValue('recordsSales', true);
  }, [gainsValidity, setValue]);
  const leave = useLeaveGuard(formState.isDirty);
  const timeOffer = useTimeOffer(`${validity}${price}${sellingPrice}`.trim() !== '', leave);
  const save = useSaveProfile(profile, timeOffer.afterSave);
  const remove = useDeleteProfile(leave);
  const form = {
    control,
    onSubmit: () => void handleSubmit((draft) => save.start({ ...draft, reachesStock }))(),
  };
  const owner = profile && scriptOwner(profile);
  return (
    <RouterScreen
      wide
      neverStale
      title={t(profile ? 'editTitle' : 'newTitle')}
      banner={
        save.notice || remove.error ? (
          <>
            {save.notice}
            <ErrorNotice error={remove.error} />
          </>
        ) : undefined
      }
      actions={
        profile && (
          <>
            <CopyPlan profile={profile} disabled={formState.isDirty || save.busy || remove.busy} />
            <IconButton
              onSign
              icon="trash-can-outline"
              label={t('common:delete')}
              disabled={!canWrite || save.busy || remove.busy}
              onPress={() => remove.start(profile)}
            />
          </>
        )
      }
      footer={
        <Button
          grow
          kind="primary"
          label={t('common:save')}
          busy={save.busy}
          disabled={!canWrite || remove.busy}
          onPress={form.onSubmit}
        />
      }
    >
      <ReadOnlyNotice />
      <Grid cellWidth={320}>
        <BasicFields {...form} burst={readRateLimit(profile?.rateLimit ?? '')?.extras ?? ''} />
        <PlanFields
          {...form}
          offersRecording={!defaultValues.recordsSales}
          stockChoice={
            changesTerms && (
              <Toggle
                label={t('expiry:stock.label')}
                hint={t('expiry:stock.hint')}
                value={reachesStock}
                onChange={setReachesStock}
              />
            )
          }
        >
          {(owner === 'mikhmon' || owner === 'foreign') && (
            <Notice title={t(`script.${owner}`)} text={t('script.text')} />
          )}
        </PlanFields>
      </Grid>
      {save.dialog}
      {timeOffer.sheet}
    </RouterScreen>
  );
}
