import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '@/hotspot/backup/backup';
import type { RouterSummary } from '@/hotspot/backup/summary';
import type { SavedRouter } from '@/storage/tables/routers';
import { Badge } from '@/ui/controls/badge';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { OptionSheet } from '@/ui/forms/select';
import { Facts } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { PutSheet } from './put-sheet';
import { SnapshotFacts, useTotalText } from './snapshot-facts';
import { usePutBack } from './use-put-back';

interface Props {
  backup: Backup;
  summary: RouterSummary;
  known: boolean;
  targets: readonly SavedRouter[];
  age: string;
}

/** One router of an opened backup, and the way to put its plans and users on a saved router. */
export function SummaryTile({ backup, summary, known, targets, age }: Props): ReactNode {
  const { t } = useTranslation('backup');
  const { router, snapshot, stock, currency } = summary;
  const totalText = useTotalText(currency);
  const { number } = useFormat();
  const [choosing, setChoosing] = useState(false);
  const job = usePutBack();

  const badge = <Badge tone={known ? 'good' : 'info'} label={t(known ? 'restore.known' : 'restore.new')} />;
  return (
    <Tile title={router.name} accessory={badge}>
      <Text kind="small" color="muted">
        {router.host}
      </Text>
      <Facts
        facts={[
          [t('restore.sales'), totalText(summary.sales)],
          [t('restore.batches'), number(summary.batches)],
        ]}
      />
      {snapshot ? (
        <>
          <SnapshotFacts snapshot={snapshot} more={[[t('stock'), stock && totalText(stock)]]} />
          {targets.length > 0 ? (
            <Button
              icon="upload"
              label={t('put.start', { name: router.name })}
              onPress={() => setChoosing(true)}
            />
          ) : (
            <Text kind="small" color="muted">
              {t('put.needsRouter')}
            </Text>
          )}
        </>
      ) : (
        <Notice tone="warning" title={t('restore.unread')} />
      )}
      {choosing && snapshot && (
        <OptionSheet
          label={t('put.choose')}
          options={targets.map((target) => ({ value: target.id, label: target.name, detail: target.host }))}
          value={undefined}
          onChange={(targetId) => job.look({ targetId, source: { backup, snapshot, routerId: router.id } })}
          onClose={() => setChoosing(false)}
        />
      )}
      <PutSheet job={job} summary={summary} age={age} />
    </Tile>
  );
}
