import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SalesCopy } from '@/hotspot/sales/copy';
import { countUnshared } from '@/hotspot/sales/share';
import { Notice } from '@/ui/feedback/notice';
import { UnsharedSheet } from './unshared-sheet';

/** What counts on this device and on no other. */
export function UnsharedNotice({ salesCopy }: { salesCopy: SalesCopy }): ReactNode {
  const { t } = useTranslation('sales');
  const [open, setOpen] = useState(false);
  const count = countUnshared(salesCopy);
  return (
    <>
      {count > 0 && (
        <Notice
          icon="cellphone-link"
          title={t('unshared.title', { count })}
          text={t('unshared.text')}
          actions={[{ label: t('unshared.review'), onPress: () => setOpen(true) }]}
        />
      )}
      {open && <UnsharedSheet salesCopy={salesCopy} onClose={() => setOpen(false)} />}
    </>
  );
}
