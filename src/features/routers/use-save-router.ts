import { useNavigation } from 'expo-router';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { Certificate } from '@/routeros/tls/certificate';
import { saveRouter } from '@/storage/saved-routers';
import type { SavedRouter } from '@/storage/tables/routers';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { useStorage } from '@/ui/hooks/stored';
import { useAction, type ActionState } from '@/ui/hooks/use-action';
import type { Tester } from '../connection-test/connection-test';
import { certificateToApprove } from './certificate-to-approve';
import { draftEndpoint, draftRecord, needsApproval, passwordSource, type Approval } from './router-draft';
import type { Fields } from './router-fields';
import type { RouterDraft } from './use-router-draft';

interface Review {
  certificate: Certificate;
  host: string;
  onTrust: (pinnedKey: string) => void;
  onClose: () => void;
}

/** Save, by way of a certificate to approve where the router will need one. */
export function useSaveRouter(
  { form, approval, approve }: RouterDraft,
  saved: SavedRouter | undefined,
  tester: RefObject<Tester | null>,
): ActionState<[]> & { review: Review | undefined } {
  const { t } = useTranslation('routers');
  const storage = useStorage();
  const navigation = useNavigation();
  const leave = useLeaveGuard(form.formState.isDirty || approval?.pinnedKey !== saved?.pinnedKey);
  const [review, setReview] = useState<Review>();

  function ask(certificate: Certificate, host: string): Promise<string | undefined> {
    return new Promise<string | undefined>((resolve) =>
      setReview({ certificate, host, onTrust: resolve, onClose: () => resolve(undefined) }),
    ).finally(() => setReview(undefined));
  }

  async function approvalFor(fields: Fields): Promise<Approval | undefined | 'declined'> {
    const endpoint = draftEndpoint(fields, approval);
    const certificate = needsApproval(fields, endpoint) && (await certificateToApprove(endpoint));
    if (!certificate) return approval;
    const pinnedKey = await ask(certificate, endpoint.host);
    if (!pinnedKey) return 'declined';
    approve({ ...endpoint, pinnedKey });
    return { ...endpoint, pinnedKey };
  }

  const save = useAction<[]>(
    form.handleSubmit(async (fields) => {
      const source = passwordSource(fields, saved);
      if (source === 'must-retype') {
        return form.setError('password', { message: t('form.hostChanged') }, { shouldFocus: true });
      }
      const approved = await approvalFor(fields);
      // The operator may have discarded the form while the router was being asked.
      if (approved === 'declined' || !navigation.isFocused()) return;
      const seen = tester.current?.passed && { lastStatus: 'online' as const, lastSeenAt: Date.now() };
      await saveRouter(
        storage,
        { ...draftRecord(fields, approved, saved), ...seen },
        source === 'typed' ? fields.password : undefined,
      );
      leave();
    }),
  );
  return { ...save, review };
}
