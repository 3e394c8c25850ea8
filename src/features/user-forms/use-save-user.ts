import { useTranslation } from 'react-i18next';
import { readStamp } from '@/hotspot/comment/stamp';
import type { SaveResult } from '@/hotspot/users/save-user';
import { ExplainedError } from '@/ui/feedback/error-text';
import { showToast } from '@/ui/feedback/toast';
import type { UserForm } from './user-form';

/** `bareNote` is a new comment that will have no stamp in front of it. Resolves with whether the user was saved. */
type SaveUser = (bareNote: string | undefined, save: () => Promise<SaveResult>) => Promise<boolean>;

/** Puts a problem beside its field. */
export function useSaveUser(form: UserForm): SaveUser {
  const { t } = useTranslation('vouchers');
  return async (bareNote, save) => {
    // The router's monitor would take it for the end of the validity.
    if (bareNote && readStamp(bareNote) !== undefined) {
      form.setError('note', { message: t('problems.comment-is-date') }, { shouldFocus: true });
      return false;
    }
    const result = await save();
    if ('problem' in result) {
      if (result.problem === 'ended') throw new ExplainedError(t('form.ended.text'));
      const field = result.problem === 'profile-missing' ? 'profile' : 'name';
      form.setError(field, { message: t(`problems.${result.problem}`) }, { shouldFocus: true });
      return false;
    }
    showToast(t('form.saved'));
    return true;
  };
}
