import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readTypedHost } from '@/hotspot/input/typed-host';
import { FieldFrame, Input } from '@/ui/forms/input';
import type { RouterForm } from './router-fields';

export function HostField({ form, onType }: { form: RouterForm; onType: (text: string) => void }): ReactNode {
  const { t } = useTranslation('routers');
  const { field, fieldState } = useController({ control: form.control, name: 'host' });

  function type(text: string): void {
    field.onChange(text);
    onType(text);
  }

  function tidy(): void {
    const found = readTypedHost(form.getValues('host'));
    if (typeof found !== 'string') field.onChange(found.host);
    field.onBlur();
  }

  return (
    <FieldFrame label={t('form.host')} hint={t('form.hostHint')} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        label={t('form.host')}
        inputMode="url"
        enterKeyHint="next"
        value={field.value}
        invalid={fieldState.invalid}
        onChangeText={type}
        onBlur={tidy}
        onSubmitEditing={() => form.setFocus('username')}
      />
    </FieldFrame>
  );
}
