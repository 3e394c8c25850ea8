import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PROFILES_KEY } from '@/connection/router-data';
import { useRouterTarget } from '@/connection/use-router-target';
import type { ConsentRequest, SaveOutcome } from '@/hotspot/expiry/save-plan';
import type { ProfileDraft } from '@/hotspot/profiles/changes';
import { saveProfile } from '@/hotspot/profiles/save-profile';
import type { Profile } from '@/routeros/menus/profiles';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { showToast } from '@/ui/feedback/toast';
import { useAction } from '@/ui/hooks/use-action';
import { PlanConsentDialog } from '../expiry/plan-consent-dialog';

interface Saving {
  start: (draft: ProfileDraft) => void;
  busy: boolean;
  /** What the save is doing, or why it did not happen. */
  notice: ReactNode;
  dialog: ReactNode;
}

export function useSaveProfile(opened: Profile | undefined, onSaved: () => void): Saving {
  const { t } = useTranslation(['profiles', 'expiry', 'common']);
  const target = useRouterTarget();
  const queries = useQueryClient();
  const [last, setLast] = useState<{ draft: ProfileDraft; outcome?: SaveOutcome }>();

  const save = useAction(async (draft: ProfileDraft, consent?: ConsentRequest) => {
    setLast({ draft });
    // A save that failed on the way back may still have been applied.
    const outcome = await saveProfile(target, opened, draft, consent).finally(
      () => void queries.invalidateQueries({ queryKey: PROFILES_KEY }),
    );
    setLast({ draft, outcome });
    if (outcome.kind !== 'saved') return;
    showToast(t('common:saved'));
    onSaved();
  });

  const outcome = last?.outcome;
  let notice: ReactNode;
  if (save.error) notice = <ErrorNotice error={save.error} />;
  else if (save.busy && last?.draft.terms.validity) notice = <Notice title={t('save.enforcing')} />;
  else if (outcome?.kind === 'cannot-enforce') {
    notice = (
      <Notice tone="danger" title={t('save.notSaved')} text={t(`expiry:cannotEnforce.${outcome.reason}`)} />
    );
  }
  const dialog = last && outcome?.kind === 'needs-consent' && !save.busy && (
    <PlanConsentDialog
      request={outcome}
      onConfirm={() => save.start(last.draft, outcome)}
      onDismiss={() => setLast(undefined)}
    />
  );
  return { start: (draft) => save.start(draft), busy: save.busy, notice, dialog };
}
