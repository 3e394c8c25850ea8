import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useMoney } from '@/connection/use-site';
import { batchOdds } from '@/hotspot/stock/guessable';
import type { BatchStock } from '@/hotspot/stock/stock';
import { Badge } from '@/ui/controls/badge';
import { Row, useWideWindow } from '@/ui/layout';
import { ListRow } from '@/ui/lists/list-row';
import { Text } from '@/ui/text';
import { idOfKey } from './key-id';
import { StandingsBar, standingsOf } from './standings';
import { useBatchOrigin } from './use-batch-origin';

export function BatchRow({ batch }: { batch: BatchStock }): ReactNode {
  const { t } = useTranslation('batches');
  const go = useGo();
  const money = useMoney();
  const origin = useBatchOrigin();
  const { key, plan, counts, vouchers, unusedValue, takings } = batch;
  return (
    <ListRow
      inColumns={useWideWindow()}
      title={t('row.title', { plan: plan || t('unknownPlan'), count: vouchers.length })}
      subtitle={origin(batch)}
      onPress={() => go.push(`batch/${idOfKey(key)}`)}
    >
      <StandingsBar batch={batch} />
      <Text kind="label">
        {standingsOf(batch)
          .map((standing) => t(`counts.${standing}`, { amount: counts[standing] }))
          .join(' · ')}
      </Text>
      {unusedValue + takings > 0 && (
        <Text kind="small" color="muted">
          {t(batch.left > 0 ? 'row.value' : 'row.takings', {
            unused: money(unusedValue),
            takings: money(takings),
          })}
        </Text>
      )}
      {batchOdds(batch) !== undefined && (
        <Row>
          <Badge tone="warning" icon="alert-outline" label={t('row.guessable')} />
        </Row>
      )}
    </ListRow>
  );
}
