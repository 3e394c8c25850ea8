import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/connection/use-site';
import { cardPrice } from '@/hotspot/plan';
import { batchOdds } from '@/hotspot/stock/guessable';
import type { BatchStock } from '@/hotspot/stock/stock';
import { groupBy } from '@/lib/group-by';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { Column, Grid } from '@/ui/layout';
import { Facts, Figure } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { StandingsBar, standingsOf } from './standings';
import type { BatchActions } from './use-batch-actions';
import { useBatchOrigin } from './use-batch-origin';

/** `children` are the buttons for its unused vouchers. */
export function BatchFacts({ batch, children }: { batch: BatchStock; children: ReactNode }): ReactNode {
  const { t } = useTranslation(['batches', 'vouchers']);
  const format = useFormat();
  const money = useMoney();
  const origin = useBatchOrigin();
  const { terms, counts } = batch;
  const odds = batchOdds(batch);
  return (
    <Grid cellWidth={440}>
      <Tile title={batch.plan || t('unknownPlan')}>
        <Text kind="small" color="muted">
          {origin(batch)}
        </Text>
        <StandingsBar batch={batch} />
        <Grid cellWidth={88}>
          {standingsOf(batch).map((standing) => (
            <Figure
              key={standing}
              label={t(`standing.${standing}`)}
              value={format.number(batch.counts[standing])}
            />
          ))}
        </Grid>
        <Facts
          facts={[
            [t('facts.sellerPays'), terms && money(terms.price)],
            [t('facts.customerPays'), terms && money(cardPrice(terms))],
            [t('facts.validity'), terms?.validity ? format.duration(terms.validity) : undefined],
            [t('facts.unusedValue'), money(batch.unusedValue)],
            [t('facts.takings'), money(batch.takings)],
            [t('facts.comment'), batch.key],
          ]}
        />
        {counts.held > 0 && (
          <Text kind="small" color="muted">
            {t('heldText')}
          </Text>
        )}
      </Tile>
      {counts.unused + counts.counted > 0 && (
        <Column>
          {odds !== undefined && (
            <Notice
              tone="warning"
              title={t('vouchers:batch.guessable', { odds })}
              text={t('guessableText')}
            />
          )}
          <Notice
            title={t('mayBeSold.title')}
            text={counts.counted > 0 ? t('mayBeSold.counted', { amount: batch.left }) : t('mayBeSold.text')}
          />
          {children}
        </Column>
      )}
    </Grid>
  );
}

export function VoidResult({ outcomes, stoppedBy }: NonNullable<BatchActions['result']>): ReactNode {
  const { t } = useTranslation('batches');
  const groups = groupBy(outcomes, ({ state }) => state);
  const done = groups.get('done')?.length ?? 0;
  const lines = [...groups].flatMap(([state, { length }]) =>
    state === 'done' ? [] : [t(`void.result.${state}`, { amount: length })],
  );
  const refusal = outcomes.find((outcome) => outcome.state === 'failed')?.error;
  return (
    <>
      <Notice
        tone={lines.length > 0 ? 'warning' : 'good'}
        title={t('void.done', { count: done })}
        text={lines.join('\n')}
      />
      <ErrorNotice error={stoppedBy ?? refusal} />
    </>
  );
}
