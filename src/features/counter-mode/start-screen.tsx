import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type } from 'arktype';
import i18next from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RouterScreen } from '@/connection/router-screen';
import { useRouterTarget } from '@/connection/use-router-target';
import { forgetPin, PIN_LENGTH, startCounterMode } from '@/hotspot/counter/counter-mode';
import { counters } from '@/storage/tables/counter';
import { Button } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { EnterSubmits } from '@/ui/forms/enter-submits';
import { TextField } from '@/ui/forms/fields';
import { useRecord } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
import { Text } from '@/ui/text';
import { personText, pinText, readPin, SECRET_FIELD } from './rules';

const WITH_LAST_PIN = type({ person: personText, pin: 'string', again: 'string' });

const WITH_NEW_PIN = type({ person: personText, pin: pinText, again: 'string' }).pipe((values, context) =>
  readPin(values.again) === values.pin
    ? values
    : context.error({ message: i18next.t('counter:pin.differs'), relativePath: ['again'] }),
);

export function StartScreen(): ReactNode {
  const { t } = useTranslation('counter');
  const target = useRouterTarget();
  const hasPin = useRecord(counters, { routerId: target.routerId }) !== undefined;
  const { control, handleSubmit } = useForm({
    resolver: arktypeResolver(hasPin ? WITH_LAST_PIN : WITH_NEW_PIN),
    defaultValues: { person: '', pin: '', again: '' },
  });
  const start = useAction((person: string, pin: string) =>
    startCounterMode(target, person, hasPin ? undefined : pin),
  );
  const forget = useAction(() => forgetPin(target));
  const submit = (): void => void handleSubmit(({ person, pin }) => start.start(person, pin))();
  const error = start.error ?? forget.error;
  const secret = { ...SECRET_FIELD, control, inputMode: 'numeric' } as const;
  return (
    <RouterScreen
      neverStale
      title={t('title')}
      banner={error ? <ErrorNotice error={error} /> : undefined}
      footer={
        <Button
          grow
          kind="primary"
          icon="lock-outline"
          label={t('start.button')}
          busy={start.busy}
          onPress={submit}
        />
      }
    >
      <Text>{t('start.text')}</Text>
      <EnterSubmits value={submit}>
        <TextField
          control={control}
          name="person"
          label={t('duty.label')}
          hint={t('duty.hint')}
          autoCapitalize="words"
        />
        {hasPin ? (
          <Button icon="form-textbox-password" label={t('pin.change')} onPress={forget.start} />
        ) : (
          <>
            <TextField {...secret} name="pin" label={t('pin.label')} hint={t('pin.invalid', PIN_LENGTH)} />
            <TextField {...secret} name="again" label={t('pin.again')} />
          </>
        )}
      </EnterSubmits>
      <Notice icon="shield-alert-outline" title={t('start.limit.title')} text={t('start.limit.text')} />
    </RouterScreen>
  );
}
