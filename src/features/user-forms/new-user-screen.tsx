import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { QueryView } from '@/connection/query-view';
import { useProfiles } from '@/connection/router-data';
import { RouterScreen } from '@/connection/router-screen';
import { createUser } from '@/hotspot/users/save-user';
import { limitsOf } from '@/hotspot/voucher/limits';
import type { Profile } from '@/routeros/menus/profiles';
import { Button } from '@/ui/controls/button';
import { ChipsField } from '@/ui/forms/fields';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { useAction } from '@/ui/hooks/use-action';
import { ProgressSheet } from '@/ui/overlays/progress-sheet';
import { BatchSummary } from '../batch-runs/batch-summary';
import { ShareButtons } from '../batch-runs/share-buttons';
import { useBatchRun } from '../batch-runs/use-batch-run';
import { useNoPassword } from '../voucher-terms/use-no-password';
import { BatchFields, GuessWarning } from './batch-fields';
import { usePlanLimits, useStartingText } from './plan-defaults';
import { useChosenProfile } from './plan-fields';
import { SingleFields } from './single-fields';
import { useSaveUser } from './use-save-user';
import { orderOf, useUserForm } from './user-form';
import { UserFormScreen } from './user-form-screen';

const MODES = ['single', 'batch'] as const;

export function NewUserScreen(): ReactNode {
  const { t } = useTranslation('vouchers');
  const query = useProfiles();
  if (query.data) return <NewUserForm allProfiles={query.data} />;
  return (
    <RouterScreen wide title={t('form.newTitle')}>
      <QueryView query={query} />
    </RouterScreen>
  );
}

function NewUserForm({ allProfiles }: { allProfiles: readonly Profile[] }): ReactNode {
  const { t } = useTranslation(['vouchers', 'batches', 'common']);
  const { run } = useConnection();
  const form = useUserForm(useStartingText(allProfiles));
  const mode = useWatch({ control: form.control, name: 'mode' });
  const fillLimits = usePlanLimits(form, useChosenProfile({ form, allProfiles }), allProfiles);
  const passwords = useNoPassword();
  const runner = useBatchRun();
  const saveUser = useSaveUser(form);
  const typed = Object.keys(form.formState.dirtyFields).some((field) => field !== 'mode');
  const leave = useLeaveGuard(typed && !runner.batchIds);

  const send = form.handleSubmit(async (values) => {
    if (values.mode === 'batch') {
      const chosen = values.separatePassword || values.noPassword || !passwords.mayAsk;
      const noPassword = chosen ? values.noPassword : await passwords.settle();
      return noPassword !== undefined && runner.create([orderOf({ ...values, noPassword })]);
    }
    const { name, password, profile, server, note } = values;
    const nameAlone = password === '' && (await passwords.settle());
    if (nameAlone === undefined) return;
    const login = { name, password: nameAlone ? '' : password || name };
    const user = { ...login, profile, ...limitsOf(values), server, comment: note };
    if (await saveUser(note, () => createUser(run, user))) leave();
  });
  const create = useAction(() => fillLimits().then(() => send()));
  const progress = runner.work && <ProgressSheet {...runner.work} />;

  if (runner.batchIds) {
    return (
      <RouterScreen
        neverStale
        title={t('summary.title')}
        footer={<ShareButtons batchIds={runner.batchIds} />}
      >
        <BatchSummary batchIds={runner.batchIds} runner={runner} />
        <Button label={t('common:done')} onPress={() => leave()} />
        {progress}
      </RouterScreen>
    );
  }
  return (
    <UserFormScreen
      title={t(mode === 'batch' ? 'batches:new' : 'form.newTitle')}
      submit={create}
      submitLabel={t('form.create')}
      error={create.error ?? (mode === 'batch' ? runner.error : undefined)}
      warning={mode === 'batch' && <GuessWarning form={form} />}
    >
      <ChipsField
        control={form.control}
        name="mode"
        label={t('form.mode')}
        options={MODES.map((value) => ({ value, label: t(`form.${value}`) }))}
      />
      {mode === 'batch' ? (
        <BatchFields form={form} allProfiles={allProfiles} />
      ) : (
        <SingleFields form={form} allProfiles={allProfiles} onSubmit={create.start} />
      )}
      {progress}
      {passwords.sheet}
    </UserFormScreen>
  );
}
