import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openDatabase } from '@/platform/database';
import { removeLeftovers } from '@/storage/clear-all-data';
import { Storage } from '@/storage/storage';
import { orFail } from '@/storage/storage-error';
import { errorText } from '@/ui/feedback/error-text';
import { StorageContext } from '@/ui/hooks/stored';
import { GateScreen } from '@/ui/screen/gate-screen';
import { ThemeProvider } from '@/ui/theme/theme-provider';
import { LanguageProvider } from '@/ui/translations/language-provider';

async function launch(): Promise<Storage> {
  const storage = await Storage.open(await orFail('read-failed', openDatabase));
  // If this fails, the next launch tries again.
  removeLeftovers(storage).catch(() => undefined);
  return storage;
}

/** The app starts only on a clean read, so that a failed one can overwrite nothing. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const [outcome, setOutcome] = useState<{ storage: Storage } | { error: unknown }>();
  const open = useCallback(() => {
    launch().then(
      (storage) => setOutcome({ storage }),
      (error: unknown) => setOutcome({ error }),
    );
  }, []);
  useEffect(open, [open]);

  if (!outcome) return null;
  if ('storage' in outcome) return <StorageContext value={outcome.storage}>{children}</StorageContext>;
  return (
    <LanguageProvider choice="system">
      <ThemeProvider choice="system">
        <Unreadable error={outcome.error} onRetry={open} />
      </ThemeProvider>
    </LanguageProvider>
  );
}

function Unreadable({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <GateScreen
      icon="database-alert-outline"
      {...errorText(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
