import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countMasked, type Snapshot } from '@/hotspot/backup/snapshot';
import { writeBackup } from '@/hotspot/backup/write-backup';
import { sharing } from '@/platform/share';
import { orFail } from '@/storage/storage-error';
import { routers } from '@/storage/tables/routers';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { EmptyState } from '@/ui/feedback/states';
import { TextField } from '@/ui/forms/fields';
import { useRecords, useStorage } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
import { useWasSaved } from '@/ui/hooks/use-was-saved';
import { Tile } from '@/ui/layout/tile';
import { useConfirm } from '@/ui/overlays/confirm';
import { useTrackedWork } from '@/ui/overlays/progress-sheet';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { FileProblem, inSteps, FileProgress } from './file-work';
import { SHORTEST_PASSPHRASE, usePassphraseForm } from './passphrase-form';
import { ReadingTile } from './reading-tile';
import { useReadings } from './use-readings';

function fileName(): string {
  const local = new Date(Date.now() - new Date().getTimezoneOffset() * 60_000);
  return `hotspot-${local.toISOString().slice(0, 16).replace('T', '-').replace(':', '')}.hsbackup`;
}

export function MakeScreen({ modes }: { modes: ReactNode }): ReactNode {
  const { t } = useTranslation('backup');
  const storage = useStorage();
  const confirm = useConfirm();
  const wasSaved = useWasSaved();
  const saved = [...useRecords(routers)].sort((a, b) => a.createdAt - b.createdAt);
  const { byRouter, read } = useReadings();
  const { control, handleSubmit, setError, setFocus } = usePassphraseForm();
  const [progress, track] = useTrackedWork();
  const [made, setMade] = useState<{ name: string; shared: boolean }>();

  /** Undefined when the operator would rather fill the gaps first. */
  async function gather(): Promise<Map<string, Snapshot> | undefined> {
    // A clear-text login waits for a tap on that very router.
    const readings = await Promise.all(
      saved.map(async ({ id, useHttps }) => byRouter[id] ?? (useHttps ? read(id) : undefined)),
    );
    const snapshots = new Map<string, Snapshot>();
    const gaps: string[] = [];
    for (const [index, { id, name }] of saved.entries()) {
      const snapshot = readings[index]?.snapshot;
      if (snapshot) snapshots.set(id, snapshot);
      if (!snapshot) gaps.push(t('make.gapUnread', { name }));
      else if (countMasked(snapshot) > 0) gaps.push(t('make.gapMasked', { name }));
    }
    const question = { title: t('make.gapsTitle'), text: gaps.join('\n\n'), confirm: t('make.anyway') };
    return gaps.length === 0 || (await confirm({ ...question, danger: true })) ? snapshots : undefined;
  }

  const save = useAction<[]>(
    handleSubmit(async ({ passphrase, again }) => {
      if (again !== passphrase)
        return setError('again', { message: t('make.differs') }, { shouldFocus: true });
      setMade(undefined);
      const snapshots = await gather();
      if (!snapshots) return;
      const content = await track(t('make.locking'), 0, (options) =>
        writeBackup(storage, snapshots, passphrase, { onProgress: inSteps(options) }),
      );
      const file = { name: fileName(), mimeType: 'application/octet-stream', content };
      setMade({
        name: file.name,
        shared: await orFail('write-failed', () => sharing.file(file)).then(wasSaved),
      });
    }),
  );

  if (saved.length === 0) {
    return (
      <Screen title={t('title')}>
        {modes}
        <EmptyState icon="shield-lock-outline" title={t('make.empty')} text={t('make.emptyText')} />
      </Screen>
    );
  }
  const outcome = made?.shared ? (
    <Notice tone="good" title={t('make.done')} text={t('make.doneText', { name: made.name })} />
  ) : (
    made && <Notice tone="warning" title={t('make.dismissed')} text={t('make.dismissedText')} />
  );
  const reading = Object.values(byRouter).some((each) => each?.busy);
  return (
    <Screen
      title={t('title')}
      banner={
        progress ? <FileProgress {...progress} /> : save.error ? <FileProblem error={save.error} /> : outcome
      }
      footer={
        <Button
          grow
          kind="primary"
          icon="shield-lock-outline"
          label={t('make.save')}
          busy={save.busy}
          disabled={reading && !save.busy}
          onPress={save.start}
        />
      }
    >
      {modes}
      <Text color="muted">{t('make.intro')}</Text>
      {saved.map((router) => (
        <ReadingTile
          key={router.id}
          router={router}
          reading={byRouter[router.id]}
          onRead={(password) => void read(router.id, password)}
        />
      ))}
      <Tile title={t('make.lock')}>
        <TextField
          secureTextEntry
          control={control}
          name="passphrase"
          label={t('passphrase')}
          hint={t('make.hint', { least: SHORTEST_PASSPHRASE })}
          onSubmitEditing={() => setFocus('again')}
        />
        <TextField
          secureTextEntry
          control={control}
          name="again"
          label={t('make.repeat')}
          onSubmitEditing={() => save.start()}
        />
      </Tile>
    </Screen>
  );
}
