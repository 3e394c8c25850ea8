import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PrinterError } from '@/platform/printer/types';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';

export function PrinterNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation('printing');
  if (!(error instanceof PrinterError)) return <ErrorNotice error={error} />;
  return <Notice tone="danger" {...t(`fault.${error.fault}`, { returnObjects: true })} />;
}
