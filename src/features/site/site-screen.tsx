import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type } from 'arktype';
import i18next from 'i18next';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { RouterScreen } from '@/connection/router-screen';
import { useSite } from '@/connection/use-site';
import { saveShop } from '@/hotspot/books/shop';
import { chooseLogin, readLoginAddress } from '@/hotspot/printing/login-link';
import type { Site } from '@/storage/tables/sites';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { showToast } from '@/ui/feedback/toast';
import { ColourField } from '@/ui/forms/colour-field';
import { SelectField, TextField, ToggleField } from '@/ui/forms/fields';
import { Invalid, textRule } from '@/ui/forms/rules';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { useStorage } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
import { Tile } from '@/ui/layout/tile';
import { LANGUAGE_NAMES } from '@/ui/translations/languages';
import { useLoginPages } from '../printing/use-login';
import { CurrencyField } from './currency-field';
import { LogoField } from './logo-field';

const upTo = (longest: number): ReturnType<typeof textRule<string>> =>
  textRule((typed) =>
    typed.trim().length > longest ? new Invalid(i18next.t('invalid.tooLong', { longest })) : typed.trim(),
  );

const UNSET = {
  logo: '',
  noPassword: false,
  wifiName: '',
  ownLine: '',
  whereToBuy: '',
  language: '',
  colour: '',
};

const rules = type({
  currency: 'string',
  logo: 'string',
  noPassword: 'boolean',
  hotspotName: upTo(40),
  wifiName: upTo(32),
  ownLine: upTo(60),
  whereToBuy: upTo(120),
  language: 'string',
  colour: 'string',
  loginAddress: textRule((typed) =>
    typed.trim() === ''
      ? ''
      : (readLoginAddress(typed) ?? new Invalid(i18next.t('badAddress', { ns: 'site' }))),
  ),
});

export function SiteScreen(): ReactNode {
  const { t } = useTranslation(['site', 'sell', 'common', 'more']);
  const storage = useStorage();
  const routerId = useConnection().router.id;
  const site = useSite();
  const { address } = chooseLogin('', useLoginPages() ?? []);
  const { control, handleSubmit, formState } = useForm<Required<Omit<Site, 'entryAt' | 'planColours'>>>({
    resolver: arktypeResolver(rules),
    defaultValues: { ...UNSET, ...site },
  });
  const leave = useLeaveGuard(formState.isDirty);
  const save = useAction(async ({ logo, noPassword, ...rest }: Site) => {
    // A switch that was never touched is no answer, and Sell may still have to ask.
    const answered = noPassword || site.noPassword !== undefined;
    await saveShop(
      { storage, routerId },
      { ...rest, logo: logo || undefined, ...(answered && { noPassword }) },
    );
    showToast(t('common:saved'));
    leave();
  });
  const submit = (): void => void handleSubmit((values) => save.start(values))();
  return (
    <RouterScreen
      neverStale
      title={t('title')}
      banner={save.error ? <ErrorNotice error={save.error} /> : undefined}
      footer={<Button grow kind="primary" label={t('common:save')} busy={save.busy} onPress={submit} />}
    >
      <TextField
        control={control}
        name="hotspotName"
        label={t('name')}
        hint={t('nameHint')}
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <TextField
        control={control}
        name="wifiName"
        label={t('wifiName')}
        hint={t('wifiNameHint')}
        onSubmitEditing={submit}
      />
      <TextField
        control={control}
        name="ownLine"
        label={t('ownLine')}
        hint={t('ownLineHint')}
        autoCapitalize="sentences"
        onSubmitEditing={submit}
      />
      <Controller
        control={control}
        name="currency"
        render={({ field }) => <CurrencyField value={field.value} onChange={field.onChange} />}
      />
      <TextField
        control={control}
        name="loginAddress"
        label={t('address')}
        hint={address ? t('addressFromRouter', { address }) : t('addressHint')}
        inputMode="url"
        onSubmitEditing={submit}
      />
      <ToggleField
        control={control}
        name="noPassword"
        label={t('sell:noPassword.label')}
        hint={t('sell:noPassword.hint')}
      />
      <Controller
        control={control}
        name="logo"
        render={({ field }) => <LogoField value={field.value} onChange={field.onChange} />}
      />
      <Tile title={t('more:login-page.title')} style={{ flexGrow: 0 }}>
        <ColourField control={control} name="colour" shade="deep" hint={t('colourHint')} />
        <TextField
          control={control}
          name="whereToBuy"
          label={t('whereToBuy')}
          hint={t('whereToBuyHint')}
          autoCapitalize="sentences"
          onSubmitEditing={submit}
        />
        <SelectField
          control={control}
          name="language"
          label={t('language')}
          options={Object.entries({ '': t('appLanguage'), ...LANGUAGE_NAMES }).map(([value, label]) => ({
            value,
            label,
          }))}
        />
      </Tile>
    </RouterScreen>
  );
}
