import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupError } from '@/hotspot/backup/backup-error';
import { MAX_BACKUP_BYTES, readHeader } from '@/hotspot/backup/header';
import { readBackup } from '@/hotspot/backup/read-backup';
import { summarise } from '@/hotspot/backup/summary';
import { pickFile } from '@/platform/pick-file';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/feedback/states';
import { PasswordField } from '@/ui/forms/password-field';
import { useAction } from '@/ui/hooks/use-action';
import { Tile } from '@/ui/layout/tile';
import { useTrackedWork } from '@/ui/overlays/progress-sheet';
import { Screen } from '@/ui/screen';
import { FileProblem, inSteps, FileProgress } from './file-work';
import { RestoreScreen, type OpenedBackup } from './restore-screen';

export function OpenScreen({ modes }: { modes: ReactNode }): ReactNode {
  const { t } = useTranslation('backup');
  const [file, setFile] = useState<{ name: string; bytes: Uint8Array }>();
  const [passphrase, setPassphrase] = useState('');
  const [opened, setOpened] = useState<OpenedBackup>();
  const [progress, track] = useTrackedWork();

  async function choose(): Promise<void> {
    const picked = await pickFile({ maxBytes: MAX_BACKUP_BYTES });
    if (picked.kind === 'cancelled') return;
    setFile(undefined);
    if (picked.kind === 'too-large') throw new BackupError('too-large');
    readHeader(picked.bytes);
    setFile(picked);
  }

  async function open(bytes: Uint8Array): Promise<void> {
    await track(t('open.opening'), 0, async (options) => {
      const backup = await readBackup(bytes, passphrase, inSteps(options));
      setOpened({ backup, summaries: await summarise(backup), openedAt: Date.now() });
    });
    setFile(undefined);
    setPassphrase('');
  }

  const work = useAction((step: () => Promise<void>) => step());
  const submit = (): void => work.start(file ? () => open(file.bytes) : choose);

  if (opened) return <RestoreScreen {...opened} onBack={() => setOpened(undefined)} />;
  return (
    <Screen
      title={t('title')}
      banner={
        progress ? (
          <FileProgress {...progress} />
        ) : work.error ? (
          <FileProblem error={work.error} />
        ) : undefined
      }
      footer={
        <Button
          grow
          kind="primary"
          icon={file ? 'lock-open-outline' : 'folder-open-outline'}
          label={t(file ? 'open.open' : 'open.choose')}
          busy={work.busy}
          onPress={submit}
        />
      }
    >
      {modes}
      {file ? (
        <Tile title={file.name}>
          <PasswordField
            autoFocus
            label={t('passphrase')}
            value={passphrase}
            onChange={setPassphrase}
            onSubmit={submit}
          />
          <Button kind="quiet" label={t('open.another')} onPress={() => work.start(choose)} />
        </Tile>
      ) : (
        <EmptyState icon="backup-restore" title={t('open.title')} text={t('open.text')} />
      )}
    </Screen>
  );
}
