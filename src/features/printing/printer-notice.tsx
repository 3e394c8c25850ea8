import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PrinterError } from '@/platform/printer/types';
import type { Action } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';

export function PrinterNotice({
  error,
  actions,
}: {
  error: unknown;
  actions?: readonly Action[];
}): ReactNode {
  const { t } = useTranslation('printing');
  if (!(error instanceof PrinterError)) return <ErrorNotice error={error} />;
  return <Notice tone="danger" {...t(`fault.${error.fault}`, { returnObjects: true })} actions={actions} />;
}
