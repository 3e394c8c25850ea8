import { useRef, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readTypedHost } from '@/hotspot/input/typed-host';
import { Notice } from '@/ui/feedback/notice';
import { ToggleField } from '@/ui/forms/fields';
import { FieldFrame, Input } from '@/ui/forms/input';
import { Toggle } from '@/ui/forms/toggle';
import { Row } from '@/ui/layout';
import { useFontScale } from '@/ui/theme/text-size';
import { usualPort, type RouterForm, type TypedFields } from './router-fields';

type Service = Partial<Pick<TypedFields, 'useHttps' | 'binaryApi'>>;

/** Host, port and the switches, which fill each other in. */
export function AddressFields({ form }: { form: RouterForm }): ReactNode {
  const { t } = useTranslation('routers');
  const { control, getValues, setValues, setFocus } = form;
  const host = useController({ control, name: 'host' });
  const port = useController({ control, name: 'port' });
  const [useHttps, binaryApi] = useWatch({ control, name: ['useHttps', 'binaryApi'] });
  const fontScale = useFontScale();
  const portTyped = useRef(false);

  function chooseService(change: Service): void {
    const before = getValues();
    const follows = before.port === '' || (!portTyped.current && before.port === usualPort(before));
    setValues(change, { shouldDirty: true });
    if (follows) port.field.onChange(usualPort(getValues()));
  }

  function typePort(text: string): void {
    portTyped.current = text !== '';
    port.field.onChange(text);
  }

  function typeHost(text: string): void {
    host.field.onChange(text);
    const found = readTypedHost(text);
    if (typeof found === 'string') return;
    if (found.https !== undefined) chooseService({ useHttps: found.https, binaryApi: false });
    if (found.port !== undefined) typePort(String(found.port));
  }

  function tidyHost(): void {
    const found = readTypedHost(getValues('host'));
    if (typeof found !== 'string') host.field.onChange(found.host);
    host.field.onBlur();
  }

  return (
    <>
      <Row wrap gap="md" style={{ alignItems: 'flex-start' }}>
        <View style={{ flexGrow: 20, flexShrink: 1, flexBasis: 190 * fontScale }}>
          <FieldFrame label={t('form.host')} hint={t('form.hostHint')} error={host.fieldState.error?.message}>
            <Input
              ref={host.field.ref}
              label={t('form.host')}
              inputMode="url"
              enterKeyHint="next"
              value={host.field.value}
              invalid={host.fieldState.invalid}
              onChangeText={typeHost}
              onBlur={tidyHost}
              onSubmitEditing={() => setFocus('username')}
            />
          </FieldFrame>
        </View>
        <View style={{ flexGrow: 1, flexBasis: 84 * fontScale }}>
          <FieldFrame label={t('form.port')} error={port.fieldState.error?.message}>
            <Input
              ref={port.field.ref}
              label={t('form.port')}
              inputMode="numeric"
              value={port.field.value}
              invalid={port.fieldState.invalid}
              onChangeText={typePort}
              onBlur={port.field.onBlur}
            />
          </FieldFrame>
        </View>
      </Row>
      <Toggle
        label={t('form.https')}
        hint={t(binaryApi ? 'form.httpsHintApi' : 'form.httpsHint')}
        value={useHttps}
        onChange={(on) => chooseService({ useHttps: on })}
      />
      {!useHttps && (
        <Notice
          tone="warning"
          icon="lock-open-variant-outline"
          {...t('form.clearText', { returnObjects: true })}
        />
      )}
      <ToggleField
        control={control}
        name="allowSelfSigned"
        label={t('form.selfSigned')}
        hint={t('form.selfSignedHint')}
      />
      <Toggle
        label={t('form.binaryApi')}
        hint={t('form.binaryApiHint')}
        value={binaryApi}
        onChange={(on) => chooseService({ binaryApi: on })}
      />
    </>
  );
}
