import { router as navigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '@/hotspot/backup/backup';
import { matchRouters } from '@/hotspot/backup/match-routers';
import { restoreBackup } from '@/hotspot/backup/restore';
import type { RouterSummary } from '@/hotspot/backup/summary';
import { routers } from '@/storage/tables/routers';
import { Button, IconButton } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { useRecords, useStorage } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
import { Figure } from '@/ui/layout/facts';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SummaryTile } from './summary-tile';

export interface OpenedBackup {
  backup: Backup;
  summaries: RouterSummary[];
  openedAt: number;
}

export function RestoreScreen({
  backup,
  summaries,
  openedAt,
  onBack,
}: OpenedBackup & { onBack: () => void }): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const format = useFormat();
  const storage = useStorage();
  const saved = useRecords(routers);
  const matches = matchRouters(storage, backup);
  const [changed, setChanged] = useState<boolean>();
  const restore = useAction(async () => setChanged(await restoreBackup(storage, backup)));
  const ageOf = (at: number): string => format.duration((openedAt - at) / 1000);

  return (
    <Screen
      title={t('modes.restore')}
      leading={<IconButton onSign icon="arrow-left" label={t('common:back')} onPress={onBack} />}
      banner={
        changed === undefined ? (
          restore.error ? (
            <ErrorNotice error={restore.error} />
          ) : undefined
        ) : changed ? (
          <Notice tone="good" title={t('restore.done')} text={t('restore.doneText')} />
        ) : (
          <Notice title={t('restore.nothing')} />
        )
      }
      footer={
        changed === undefined ? (
          <Button
            grow
            kind="primary"
            label={t('restore.restore')}
            busy={restore.busy}
            onPress={restore.start}
          />
        ) : (
          <Button
            grow
            kind="primary"
            label={t('restore.toRouters')}
            onPress={() => navigation.dismissTo('/')}
          />
        )
      }
    >
      <Figure
        label={t('age')}
        value={ageOf(backup.madeAt)}
        note={t('restore.made', { time: format.phoneTime(backup.madeAt) })}
      />
      {summaries.map((summary) => (
        <SummaryTile
          key={summary.router.id}
          backup={backup}
          summary={summary}
          known={matches.has(summary.router.id)}
          targets={saved}
          age={ageOf(summary.snapshot?.takenAt ?? backup.madeAt)}
        />
      ))}
      <Text kind="small" color="muted">
        {t('restore.effect')}
      </Text>
    </Screen>
  );
}
