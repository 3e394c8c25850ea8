import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useConnection } from '@/connection/connection';
import { termsOf } from '@/hotspot/plan';
import type { Profile } from '@/routeros/menus/profiles';
import { batches, type Batch } from '@/storage/tables/batches';
import { useStorage } from '@/ui/hooks/stored';
import { limitsText, type FormText, type UserForm } from './user-form';

const planLimits = (profile: Profile | undefined): ReturnType<typeof limitsText> =>
  limitsText(termsOf(profile));

/** Starts from the plan that the link names, or else the last batch's. `default` comes last: it seldom limits anything. */
export function useStartingText(allProfiles: readonly Profile[]): Partial<FormText> {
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
export function usePlanLimits(form: UserForm, profile: Profile | undefined): void {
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
