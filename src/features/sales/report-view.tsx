import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/connection/use-site';
import { EmptyState } from '@/ui/feedback/states';
import { Column, Grid } from '@/ui/layout';
import { Figure } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { FittedText } from '@/ui/text/fitted-text';
import { BreakdownTile } from './breakdown-tile';
import { SalesChart } from './sales-chart';
import { useBreakdowns, useRangeText } from './use-breakdowns';
import type { ShownReport } from './use-report';

export const ReportView = memo(function ReportView({ report }: { report: ShownReport }): ReactNode {
  const { t } = useTranslation('sales');
  const money = useMoney();
  const rangeText = useRangeText();
  const breakdowns = useBreakdowns();
  const { range, total, handedOver, chart } = report;
  return (
    <>
      <Tile>
        <Grid cellWidth={220}>
          <Column style={{ gap: 0 }}>
            <Text kind="label" color="muted">
              {rangeText(range)}
            </Text>
            <FittedText kind="hero">{money(total.amount)}</FittedText>
            <Text color="muted">{t('count', { count: total.count })}</Text>
          </Column>
          {handedOver.count > 0 && (
            <Figure
              label={t('handedOver.label')}
              value={money(handedOver.amount)}
              note={t('handedOver.note', { count: handedOver.count })}
            />
          )}
        </Grid>
        <SalesChart {...chart} range={range} />
      </Tile>
      {total.count === 0 ? (
        <EmptyState icon="cash-remove" title={t('empty.title')} text={t('empty.text')} />
      ) : (
        <Grid cellWidth={400}>
          {breakdowns(report).map((breakdown) => (
            <BreakdownTile key={breakdown.title} {...breakdown} />
          ))}
        </Grid>
      )}
    </>
  );
});
