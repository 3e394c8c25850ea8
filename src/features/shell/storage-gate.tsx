import { useEffect, useState, type ReactNode } from 'react';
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

type Outcome = { storage: Storage } | { error: unknown } | { takenOver: true };

async function launch(onTakenOver: () => void): Promise<Storage> {
  const storage = await Storage.open(await orFail('read-failed', () => openDatabase(onTakenOver)));
  // If this fails, the next launch tries again.
  removeLeftovers(storage).catch(() => undefined);
  return storage;
}

/** The app starts only on a clean read, so that a failed one can overwrite nothing. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const [outcome, setOutcome] = useState<Outcome>();
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let over = false;
    const show = (next: Outcome): void => {
      if (!over) setOutcome(next);
      over ||= 'takenOver' in next;
    };
    launch(() => show({ takenOver: true })).then(
      (storage) => show({ storage }),
      (error: unknown) => show({ error }),
    );
    return () => void (over = true);
  }, [attempt]);

  if (!outcome) return null;
  if ('storage' in outcome) return <StorageContext value={outcome.storage}>{children}</StorageContext>;
  return (
    <LanguageProvider choice="system">
      <ThemeProvider choice="system">
        <Closed outcome={outcome} onOpen={() => setAttempt(attempt + 1)} />
      </ThemeProvider>
    </LanguageProvider>
  );
}

function Closed({ outcome, onOpen }: { outcome: Outcome; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  return 'error' in outcome ? (
    <GateScreen
      icon="database-alert-outline"
      {...errorText(outcome.error)}
      action={{ label: t('retry'), onPress: onOpen }}
    />
  ) : (
    <GateScreen
      icon="tab"
      title={t('otherTab.title')}
      text={t('otherTab.text')}
      action={{ label: t('otherTab.use'), onPress: onOpen }}
    />
  );
}
