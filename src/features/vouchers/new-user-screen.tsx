import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { termsOf } from '@/hotspot/plan';
import { createUser } from '@/hotspot/users/save-user';
import type { Profile } from '@/routeros/menus/profiles';
import { batches, type Batch } from '@/storage/tables/batches';
import { Button } from '@/ui/button';
import { EnterSubmits } from '@/ui/forms/enter-submits';
import { ChipsField } from '@/ui/forms/fields';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { useAction } from '@/ui/hooks/use-action';
import { Column } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { useStorage } from '@/ui/stored';
import { useConnection } from '../connection/connection';
import { QueryView } from '../connection/query-view';
import { useProfiles } from '../connection/router-data';
import { RouterScreen } from '../connection/router-screen';
import { ReadOnlyNotice, useAccess } from '../connection/use-access';
import { ProgressSheet } from '../users/progress-sheet';
import { BatchFields, GuessWarning } from './batch-fields';
import { BatchSummary } from './batch-summary';
import { useChosenProfile } from './plan-fields';
import { ShareButtons } from './share-buttons';
import { SingleFields } from './single-fields';
import { useBatchRun } from './use-batch-run';
import { useSaveUser } from './use-save-user';
import { limitsText, orderOf, useUserForm, type FormText, type UserForm } from './user-form';

const MODES = ['single', 'batch'] as const;

export function NewUserScreen(): ReactNode {
  const { t } = useTranslation('vouchers');
  const query = useProfiles();
  if (query.data) return <NewUserForm allProfiles={query.data} />;
  return (
    <RouterScreen wide title={t('form.newTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </RouterScreen>
  );
}

const planLimits = (profile: Profile | undefined): ReturnType<typeof limitsText> =>
  limitsText(termsOf(profile));

/** Starts from the plan that the link names, or else the last batch's. `default` comes last: it seldom limits anything. */
function useStartingText(allProfiles: readonly Profile[]): Partial<FormText> {
  const params = useLocalSearchParams<{ mode?: string; profile?: string }>();
  const last = useStorage()
    .list(batches, useConnection().router.id)
    .reduce<Batch | undefined>(
      (latest, batch) => (batch.createdAt > (latest?.createdAt ?? 0) ? batch : latest),
      undefined,
    );
  const profile =
    allProfiles.find(({ id, name }) => [id, name].includes(params.profile ?? last?.profile ?? '')) ??
    allProfiles.find(({ name }) => name !== 'default') ??
    allProfiles[0];
  return {
    mode: params.mode === 'batch' ? 'batch' : 'single',
    profile: profile?.name ?? '',
    ...planLimits(profile),
  };
}

/** Choosing a plan fills in its limits, but keeps one that the operator typed. */
function usePlanLimits(form: UserForm, profile: Profile | undefined): void {
  const filled = useRef(planLimits(profile));
  const { timeLimit, dataLimit } = planLimits(profile);
  useEffect(() => {
    const next = { timeLimit, dataLimit };
    for (const field of ['timeLimit', 'dataLimit'] as const) {
      if (form.getValues(field) === filled.current[field]) form.setValue(field, next[field]);
    }
    filled.current = next;
  }, [form, timeLimit, dataLimit]);
}

function NewUserForm({ allProfiles }: { allProfiles: readonly Profile[] }): ReactNode {
  const { t } = useTranslation(['vouchers', 'batches', 'common']);
  const { run } = useConnection();
  const { canWrite } = useAccess();
  const form = useUserForm(useStartingText(allProfiles));
  const mode = useWatch({ control: form.control, name: 'mode' });
  usePlanLimits(form, useChosenProfile({ form, allProfiles }));
  const runner = useBatchRun();
  const saveUser = useSaveUser(form);
  const typed = Object.keys(form.formState.dirtyFields).some((field) => field !== 'mode');
  const leave = useLeaveGuard(typed && !runner.batchIds);

  const create = useAction(
    form.handleSubmit(async (values) => {
      if (values.mode === 'batch') return runner.create(orderOf(values));
      const { name, password, profile, timeLimit, dataLimit, note } = values;
      const user = { name, password: password || name, profile, timeLimit, dataLimit, comment: note };
      if (await saveUser(note, () => createUser(run, user))) leave();
    }),
  );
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
    <RouterScreen
      wide
      neverStale
      title={t(mode === 'batch' ? 'batches:new' : 'form.newTitle')}
      footer={
        <Column grow gap="sm">
          <ErrorNotice error={mode === 'batch' ? runner.error : create.error} />
          {mode === 'batch' && <GuessWarning form={form} />}
          <Button
            kind="primary"
            label={t('form.create')}
            disabled={!canWrite}
            busy={create.busy}
            onPress={create.start}
          />
        </Column>
      }
    >
      <ReadOnlyNotice />
      <ChipsField
        control={form.control}
        name="mode"
        label={t('form.mode')}
        options={MODES.map((value) => ({ value, label: t(`form.${value}`) }))}
      />
      <EnterSubmits value={canWrite ? create.start : undefined}>
        {mode === 'batch' ? (
          <BatchFields form={form} allProfiles={allProfiles} />
        ) : (
          <SingleFields form={form} allProfiles={allProfiles} onSubmit={create.start} />
        )}
      </EnterSubmits>
      {progress}
    </RouterScreen>
  );
}
