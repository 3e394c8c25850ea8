import { useNavigation } from 'expo-router';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { saveRouter } from '@/storage/saved-routers';
import type { SavedRouter } from '@/storage/tables/routers';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { useStorage } from '@/ui/hooks/stored';
import { useAction, type ActionState } from '@/ui/hooks/use-action';
import type { Tester } from '../connection-test/connection-test';
import { certificateToApprove } from './certificate-to-approve';
import { draftEndpoint, draftRecord, needsApproval, passwordSource } from './router-draft';
import type { Fields } from './router-fields';
import type { RouterDraft } from './use-router-draft';
import type { ServiceSettler } from './use-settle-service';

/** Save, by way of finding the service, and of a certificate to approve where the router will need one. */
export function useSaveRouter(
  { form, approval }: RouterDraft,
  saved: SavedRouter | undefined,
  settler: ServiceSettler,
  tester: RefObject<Tester | null>,
): ActionState<[]> {
  const { t } = useTranslation('routers');
  const storage = useStorage();
  const navigation = useNavigation();
  const leave = useLeaveGuard(form.formState.isDirty || approval?.pinnedKey !== saved?.pinnedKey);

  async function recordFor(typed: Fields): Promise<ReturnType<typeof draftRecord> | undefined> {
    const settled = await settler.find(typed);
    if (!settled) return undefined;
    const { fields } = settled;
    const endpoint = draftEndpoint(fields, settled.approval);
    const certificate = needsApproval(fields, endpoint) && (await certificateToApprove(endpoint));
    if (!certificate) return draftRecord(fields, settled.approval, saved);
    const approved = await settler.askToTrust(certificate, endpoint);
    return approved && draftRecord(fields, approved, saved);
  }

  return useAction<[]>(
    form.handleSubmit(async (fields) => {
      const source = passwordSource(fields, approval, saved);
      if (source === 'must-retype') {
        return form.setError('password', { message: t('form.hostChanged') }, { shouldFocus: true });
      }
      const record = await recordFor(fields);
      // The operator may have discarded the form while the router was being asked.
      if (!record || !navigation.isFocused()) return;
      const seen = tester.current?.passed && { lastStatus: 'online' as const, lastSeenAt: Date.now() };
      await saveRouter(storage, { ...record, ...seen }, source === 'typed' ? fields.password : undefined);
      leave();
    }),
  );
}
