import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { randomId } from '@/platform/random';
import { createClient } from '@/routeros/client';
import { resource, type Resource } from '@/routeros/menus/resource';
import { saveRouter } from '@/storage/saved-routers';
import { routers, type SavedRouter } from '@/storage/tables/routers';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/forms/fields';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useRecord, useStorage } from '@/ui/stored';
import { useAction } from '@/ui/use-action';
import { endpointOf } from '../connection/endpoint-of';
import { AddressFields } from './address-fields';
import { protocolOf } from './router-fields';
import { useRouterForm } from './use-router-form';

export function NewRouterScreen(): ReactNode {
  return <RouterFormScreen saved={undefined} />;
}

export function EditRouterScreen(): ReactNode {
  const { routerId } = useLocalSearchParams<{ routerId: string }>();
  return <RouterFormScreen saved={useRecord(routers, { routerId })} />;
}

function RouterFormScreen({ saved }: { saved: SavedRouter | undefined }): ReactNode {
  const { t } = useTranslation(['routers', 'common']);
  const storage = useStorage();
  const form = useRouterForm(saved);
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const [found, setFound] = useState<Resource>();

  const test = useAction(
    form.handleSubmit(async (fields) => {
      setFound(undefined);
      const client = createClient(endpointOf({ ...fields, protocol: protocolOf(fields) }), fields);
      setFound(await resource.only(client.run).finally(client.close));
    }),
  );
  const save = useAction(
    form.handleSubmit(async (fields) => {
      const { name, host, port, useHttps, allowSelfSigned, username, password } = fields;
      await saveRouter(
        storage,
        {
          id: saved?.id ?? randomId(),
          createdAt: saved?.createdAt ?? Date.now(),
          lastStatus: found ? 'online' : 'unknown',
          protocol: protocolOf(fields),
          ...{ name, host, port, useHttps, allowSelfSigned, username },
        },
        saved?.host === host && password === '' ? undefined : password,
      );
      leave();
    }),
  );

  return (
    <Screen
      title={t(saved ? 'form.editTitle' : 'form.newTitle')}
      footer={<Button grow kind="primary" label={t('common:save')} busy={save.busy} onPress={save.start} />}
    >
      <TextField control={control} name="name" label={t('form.name')} />
      <AddressFields form={form} />
      <TextField control={control} name="username" label={t('form.username')} />
      <TextField control={control} name="password" label={t('form.password')} secureTextEntry />
      <Button label={t('form.test')} busy={test.busy} onPress={test.start} />
      {found && <Notice tone="good" title={found.boardName} text={found.version} />}
      <ErrorNotice error={save.error ?? test.error} />
    </Screen>
  );
}
