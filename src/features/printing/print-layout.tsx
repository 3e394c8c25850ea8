import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouterScreen } from '@/connection/router-screen';
import { Button } from '@/ui/controls/button';
import { Progress } from '@/ui/feedback/progress';
import { Column, Row, useWideWindow } from '@/ui/layout';
import { PrinterNotice } from './printer-notice';

interface Props {
  preview: ReactNode;
  buttons: ReactNode;
  error: unknown;
  /** While it is set, a bar and Cancel take the place of the buttons. */
  progress: { done: number; total: number; label: string; stop: () => void } | undefined;
  /** The choices, and what should be known before printing. */
  children: ReactNode;
}

export function PrintLayout({ preview, buttons, error, progress, children }: Props): ReactNode {
  const { t } = useTranslation(['printing', 'common']);
  const wide = useWideWindow();
  const bar = progress && (
    <>
      <Column grow>
        <Progress done={progress.done} total={progress.total} label={progress.label} />
      </Column>
      <Button label={t('common:cancel')} onPress={progress.stop} />
    </>
  );
  return (
    <RouterScreen
      neverStale
      wide={wide}
      title={t('title')}
      banner={error ? <PrinterNotice error={error} /> : undefined}
      footer={bar ?? buttons}
    >
      {wide ? (
        <Row gap="xl" style={{ alignItems: 'flex-start' }}>
          <Column style={{ width: 380 }}>{children}</Column>
          <Column grow>{preview}</Column>
        </Row>
      ) : (
        <>
          {children}
          {preview}
        </>
      )}
    </RouterScreen>
  );
}
