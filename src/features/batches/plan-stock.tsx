import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '@/connection/connection';
import { useAccess } from '@/connection/use-access';
import { useMoney } from '@/connection/use-site';
import type { Plan } from '@/hotspot/plan';
import type { PlanStock } from '@/hotspot/stock/stock';
import { Badge } from '@/ui/controls/badge';
import { IconButton } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { Row, useWideWindow } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';

function useMakeMore(): (plan: Plan) => { label: string; disabled: boolean; onPress: () => void } {
  const { t } = useTranslation('batches');
  const go = useGo();
  const { canWrite } = useAccess();
  return ({ id, name }) => ({
    label: t('stock.makeMore', { plan: name }),
    disabled: !canWrite,
    onPress: () => go.push('user/new', { mode: 'batch', profile: id }),
  });
}

export function LowStockNotice({ plan, unused }: PlanStock): ReactNode {
  const { t } = useTranslation('batches');
  const makeMore = useMakeMore();
  return (
    <Notice
      tone="warning"
      icon="package-variant"
      title={t(unused > 0 ? 'stock.lowTitle' : 'stock.outTitle', { plan: plan.name, count: unused })}
      actions={[makeMore(plan)]}
    />
  );
}

export function PlanStockTile({ plans }: { plans: readonly PlanStock[] }): ReactNode {
  const { t } = useTranslation('batches');
  const money = useMoney();
  const wide = useWideWindow();
  const makeMore = useMakeMore();
  if (plans.length === 0) return null;
  return (
    <Tile flush title={t('stock.title')}>
      <Row wrap style={{ gap: 0, alignItems: 'stretch' }}>
        {plans.map(({ plan, unused, unusedValue, low }) => (
          <View key={plan.id} style={{ width: wide ? '50%' : '100%' }}>
            <ListRow
              inColumns={wide}
              title={plan.name}
              subtitle={t('stock.line', { amount: unused, value: money(unusedValue) })}
              control={<IconButton icon="plus-box-outline" {...makeMore(plan)} />}
            >
              {low && (
                <Row>
                  <Badge
                    tone="warning"
                    icon="alert-outline"
                    label={t(unused > 0 ? 'stock.low' : 'stock.out')}
                  />
                </Row>
              )}
            </ListRow>
          </View>
        ))}
      </Row>
    </Tile>
  );
}
