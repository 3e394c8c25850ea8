import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/ui/feedback/notice';
import { TextField } from '@/ui/forms/fields';
import { FieldFrame, Input } from '@/ui/forms/input';
import { Toggle } from '@/ui/forms/toggle';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { RouterForm } from './router-fields';
import type { ServiceChoice } from './use-service-choice';

interface Props {
  form: RouterForm;
  choice: ServiceChoice;
  offersAway: boolean;
}

/** The port and the switches, which most operators never touch. */
export function ServiceFields({ form: { control }, choice, offersAway }: Props): ReactNode {
  const { t } = useTranslation('routers');
  const port = useController({ control, name: 'port' });
  const [useHttps, binaryApi, allowSelfSigned, search] = useWatch({
    control,
    name: ['useHttps', 'binaryApi', 'allowSelfSigned', 'search'],
  });
  const pins = useHttps && (binaryApi || allowSelfSigned);
  return (
    <>
      <Column gap="xs">
        <Text kind="heading">{t('form.service.title')}</Text>
        <Text kind="small" color="muted">
          {t(search === 'nowhere' ? 'form.service.obeyed' : 'form.service.automatic')}
        </Text>
      </Column>
      <FieldFrame label={t('form.port')} error={port.fieldState.error?.message}>
        <Input
          ref={port.field.ref}
          label={t('form.port')}
          inputMode="numeric"
          value={port.field.value}
          invalid={port.fieldState.invalid}
          onChangeText={choice.typePort}
          onBlur={port.field.onBlur}
        />
      </FieldFrame>
      <Toggle
        label={t('form.https')}
        hint={t(binaryApi ? 'form.httpsHintApi' : 'form.httpsHint')}
        value={useHttps}
        onChange={(on) => choice.flip({ useHttps: on })}
      />
      {!useHttps && (
        <Notice
          tone="warning"
          icon="lock-open-variant-outline"
          {...t('form.clearText', { returnObjects: true })}
        />
      )}
      <Toggle
        label={t('form.selfSigned')}
        hint={t('form.selfSignedHint')}
        value={allowSelfSigned}
        onChange={(on) => choice.flip({ allowSelfSigned: on })}
      />
      <Toggle
        label={t('form.binaryApi')}
        hint={t('form.binaryApiHint')}
        value={binaryApi}
        onChange={(on) => choice.flip({ binaryApi: on })}
      />
      {offersAway && (
        <TextField
          control={control}
          name="away"
          inputMode="url"
          label={t('form.away.label')}
          hint={t(pins ? 'form.away.hint' : 'form.away.unused')}
        />
      )}
    </>
  );
}
