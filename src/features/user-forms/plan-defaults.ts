import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useConnection } from '@/connection/connection';
import { useRouterTarget } from '@/connection/use-router-target';
import { useSite } from '@/connection/use-site';
import { readPlanHeader, termsOf } from '@/hotspot/plan';
import { readSoldLimits } from '@/hotspot/stock/card-limits';
import { LIMITS, type Limits } from '@/hotspot/voucher/limits';
import type { Profile } from '@/routeros/menus/profiles';
import { batches, type Batch } from '@/storage/tables/batches';
import { useStorage } from '@/ui/hooks/stored';
import { typedLimits } from '../voucher-terms/limits-text';
import { useSoldLimits } from '../voucher-terms/use-sold-limits';
import type { FormText, UserForm } from './user-form';

/** Starts from the plan that the link names, or else the last batch's. `default` comes last: it seldom limits anything. */
export function useStartingText(allProfiles: readonly Profile[]): Partial<FormText> {
  const params = useLocalSearchParams<{ mode?: string; profile?: string }>();
  const { noPassword = false } = useSite();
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
    ...typedLimits(termsOf(profile)),
    noPassword,
  };
}

/**
 * Choosing a plan fills in the limits that it is sold with, but keeps one that the operator typed.
 * Await the result before sending the form, since a plan's cards may not have been read yet.
 */
export function usePlanLimits(
  form: UserForm,
  profile: Profile | undefined,
  allProfiles: readonly Profile[],
): () => Promise<void> {
  const target = useRouterTarget();
  const plan = profile && readPlanHeader(profile.onLogin) ? profile : undefined;
  const sold = useSoldLimits(plan ? [plan] : []).of(plan);
  const filled = useRef(typedLimits(termsOf(profile)));
  function fill(limits: Partial<Limits> = {}): void {
    const next = typedLimits(limits);
    for (const field of LIMITS) {
      const last = filled.current[field];
      if (next[field] !== last && form.getValues(field) === last) form.setValue(field, next[field]);
    }
    filled.current = next;
  }
  useEffect(() => fill(sold?.limits));
  return async () => {
    if (plan && !sold) fill((await readSoldLimits(target, plan, allProfiles)).limits);
  };
}
