import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/ui/lists/list-row';
import { SecureSheet } from './secure-sheet';

export function SecureRow(): ReactNode {
  const { t } = useTranslation('securing');
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        explained
        icon="lock-outline"
        title={t('title')}
        subtitle={t('summary')}
        onPress={() => setOpen(true)}
      />
      {open && <SecureSheet onClose={() => setOpen(false)} />}
    </>
  );
}
