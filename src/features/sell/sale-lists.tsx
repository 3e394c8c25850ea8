import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useAccess } from '@/connection/use-access';
import { useMoney } from '@/connection/use-site';
import { cardPrice } from '@/hotspot/plan';
import type { Batch } from '@/storage/tables/batches';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { Row } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import type { Selling } from './use-selling';

const MOST_RECENT = 20;

/** Shows no code: the router has not confirmed it. */
export function CutOffSale({ counterSale, selling }: { counterSale: Batch; selling: Selling }): ReactNode {
  const { t } = useTranslation('sell');
  const format = useFormat();
  const disabled = !useAccess().canWrite || selling.busyWith !== undefined;
  return (
    <Notice
      tone="warning"
      title={t('cutOff.title', { plan: counterSale.profile })}
      text={t('cutOff.text', { time: format.phoneTime(counterSale.createdAt) })}
    >
      <Row wrap>
        <Button
          grow
          label={t('cutOff.cancel')}
          disabled={disabled}
          onPress={() => selling.cancel(counterSale.id)}
        />
        <Button
          grow
          label={t('cutOff.finish')}
          disabled={disabled}
          onPress={() => selling.finish(counterSale.id)}
        />
      </Row>
    </Notice>
  );
}

/** Codes stay off this list, which the next customer may see. */
export function RecentSales({ sales }: { sales: readonly Batch[] }): ReactNode {
  const { t } = useTranslation(['sell', 'sales']);
  const format = useFormat();
  const money = useMoney();
  const go = useGo();
  if (sales.length === 0) return null;
  return (
    <Tile flush title={t('recent')} style={{ flexGrow: 0 }}>
      {sales.slice(0, MOST_RECENT).map((counterSale) => (
        <ListRow
          key={counterSale.id}
          icon="ticket-confirmation-outline"
          title={
            cardPrice(counterSale) > 0
              ? `${counterSale.profile} · ${money(cardPrice(counterSale))}`
              : counterSale.profile
          }
          subtitle={[
            format.phoneTime(counterSale.codes[0]?.handedOverAt ?? counterSale.createdAt),
            ...(counterSale.tender && counterSale.tender !== 'cash'
              ? [t(`sales:tender.${counterSale.tender}`)]
              : []),
          ].join(' · ')}
          onPress={() => go.push(`ticket/${counterSale.id}`)}
        />
      ))}
    </Tile>
  );
}
