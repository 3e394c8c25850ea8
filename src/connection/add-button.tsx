import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/controls/button';
import { useAccess } from './use-access';

/** The main action under a list of what the router holds. A read-only account cannot use it. */
export function AddButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { canWrite } = useAccess();
  return <Button grow kind="primary" icon="plus" label={t('add')} disabled={!canWrite} onPress={onPress} />;
}
