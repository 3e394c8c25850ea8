import { t } from 'i18next';
import { unlock } from '@/platform/unlock';
import { ExplainedError } from '@/ui/feedback/error-text';

/** Rejects unless the phone's owner confirms with biometrics or the PIN. */
export async function requireOwner(): Promise<void> {
  const outcome = await unlock.prompt(t('lock:confirm.prompt'));
  if (outcome !== 'unlocked') throw new ExplainedError(t(`lock:confirm.${outcome}`));
}
