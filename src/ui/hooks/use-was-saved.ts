import { useTranslation } from 'react-i18next';
import type { ShareOutcome } from '@/platform/share/types';
import { useConfirm } from '../overlays/confirm';

/** For a file that must not be lost. Where the phone cannot tell what became of it, the person is asked. */
export function useWasSaved(): (outcome: ShareOutcome) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (outcome) =>
    outcome === 'unknown'
      ? confirm({ title: t('wasSaved.title'), text: t('wasSaved.text'), confirm: t('wasSaved.yes') })
      : outcome === 'sent';
}
