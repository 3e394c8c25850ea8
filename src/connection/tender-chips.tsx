import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tender } from '@/hotspot/books/entry';
import { Chips } from '@/ui/controls/chips';

const TENDERS = ['cash', 'transfer', 'free'] as const;

interface Props {
  value: Tender;
  onChange: (tender: Tender) => void;
}

export function TenderChips({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('sales');
  return (
    <Chips
      label={t('columns.tender')}
      options={TENDERS.map((tender) => ({ value: tender, label: t(`tender.${tender}`) }))}
      selected={[value]}
      onPress={onChange}
    />
  );
}
