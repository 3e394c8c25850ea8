import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouterScreen } from '@/connection/router-screen';
import { Button, type Action } from '@/ui/controls/button';
import { Progress } from '@/ui/feedback/progress';
import { Column, Row, useWideWindow } from '@/ui/layout';
import { PrinterNotice } from './printer-notice';

interface Props {
  preview: ReactNode;
  main: Action & { busy: boolean };
  other: Action & { grow?: boolean };
  error: unknown;
  errorActions?: readonly Action[];
  /** While it is set, a bar and Cancel take the place of the buttons. */
  progress: { done: number; total: number; label: string; stop: () => void } | undefined;
  /** The choices, and what should be known before printing. */
  children: ReactNode;
}

const DOUBLE_TAP_MS = 500;

/** True just after work began, when a second tap on Print would cancel it or, if it was quick, print again. */
function useJustBegun(working: boolean): boolean {
  const [seen, setSeen] = useState({ working, justBegun: false });
  if (seen.working !== working) setSeen({ working, justBegun: working || seen.justBegun });
  useEffect(() => {
    if (!seen.justBegun) return undefined;
    const timer = setTimeout(() => setSeen((last) => ({ ...last, justBegun: false })), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [seen.justBegun]);
  return seen.justBegun;
}

export function PrintLayout({
  preview,
  main,
  other,
  error,
  errorActions,
  progress,
  children,
}: Props): ReactNode {
  const { t } = useTranslation(['printing', 'common']);
  const wide = useWideWindow();
  const justBegun = useJustBegun(progress !== undefined);
  const buttons = (
    <>
      <Button {...other} disabled={other.disabled || justBegun} />
      <Button grow kind="primary" icon="printer" {...main} busy={main.busy || justBegun} />
    </>
  );
  const bar = progress && (
    <>
      <Column grow>
        <Progress done={progress.done} total={progress.total} label={progress.label} />
      </Column>
      <Button label={t('common:cancel')} disabled={justBegun} onPress={progress.stop} />
    </>
  );
  return (
    <RouterScreen
      neverStale
      wide={wide}
      title={t('title')}
      banner={error ? <PrinterNotice error={error} actions={errorActions} /> : undefined}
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
