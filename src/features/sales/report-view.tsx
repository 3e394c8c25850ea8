import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useMoney } from '@/connection/use-site';
import { EmptyState } from '@/ui/feedback/states';
import { Column, Grid } from '@/ui/layout';
import { Figure } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { Text } from '@/ui/text';
import { FittedText } from '@/ui/text/fitted-text';
import { space } from '@/ui/theme';
import { BreakdownTile } from './breakdown-tile';
import { ComparisonRow } from './comparison-row';
import { SalesChart } from './sales-chart';
import { useOpenSales } from './selection-link';
import { useBreakdowns, useRangeText } from './use-breakdowns';
import type { ShownReport } from './use-report';

export const ReportView = memo(function ReportView({ report }: { report: ShownReport }): ReactNode {
  const { t } = useTranslation('sales');
  const money = useMoney();
  const rangeText = useRangeText();
  const breakdowns = useBreakdowns();
  const open = useOpenSales();
  const { range, total, before, handedOver, chart } = report;
  return (
    <>
      <Tile flush>
        <Column gap="sm" style={{ padding: space.md }}>
          <Grid cellWidth={220}>
            <Column style={{ gap: 0 }}>
              <Text kind="label" color="muted">
                {rangeText(range)}
              </Text>
              <FittedText kind="hero">{money(total.amount)}</FittedText>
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
        </Column>
        <Divider />
        {total.count > 0 && (
          <ListRow
            icon="format-list-bulleted"
            title={t('count', { count: total.count })}
            onPress={() => open(range)}
          />
        )}
        {before && <ComparisonRow amount={total.amount} before={before} />}
      </Tile>
      {total.count === 0 ? (
        <EmptyState icon="cash-remove" title={t('empty.title')} text={t('empty.text')} />
      ) : (
        <Grid cellWidth={400}>
          {breakdowns(report).map((breakdown) => (
            <BreakdownTile key={breakdown.by} {...breakdown} range={range} />
          ))}
        </Grid>
      )}
    </>
  );
});
