import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouterTarget } from '@/connection/use-router-target';
import { recordEntries } from '@/hotspot/books/outbox';
import { Select } from '@/ui/forms/select';
import { useAction } from '@/ui/hooks/use-action';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { Text } from '@/ui/text';
import type { SellerView } from './use-sellers';

export function MergeSheet({ account, others, onClose }: SellerView & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('sellers');
  const target = useRouterTarget();
  const [into, setInto] = useState<string>();
  const work = useAction(async () => {
    if (into === undefined) return;
    await recordEntries(target, [{ kind: 'merge', seller: account.seller.name, into }]);
    onClose();
  });
  return (
    <WorkSheet
      {...{ work, onClose }}
      title={t('merge.title')}
      button={{ kind: 'primary', label: t('merge.title'), disabled: into === undefined }}
    >
      <Text>{t('merge.text', { seller: account.seller.name })}</Text>
      <Select
        label={t('merge.into')}
        options={others.map(({ name }) => ({ value: name, label: name }))}
        value={into}
        onChange={setInto}
      />
    </WorkSheet>
  );
}
