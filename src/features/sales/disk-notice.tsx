import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useResource } from '@/connection/router-data';
import { isShortOfRoom } from '@/hotspot/sales/clear';
import { Notice } from '@/ui/feedback/notice';

/** Offers clearing before the disk is so full that vouchers and entries are held back. */
export function DiskNotice({ records }: { records: number }): ReactNode {
  const { t } = useTranslation('sales');
  const go = useGo();
  const board = useResource().data;
  if (!board || !isShortOfRoom(board, records)) return null;
  return (
    <Notice
      tone="warning"
      icon="harddisk"
      title={t('disk.title')}
      text={t('disk.text')}
      actions={[{ label: t('clear.title'), onPress: () => go.push('clear-sales') }]}
    />
  );
}
