import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/connection/use-site';
import type { DayRange } from '@/hotspot/days';
import { Button } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { Row } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { Text } from '@/ui/text';
import { useOpenSales } from './selection-link';
import type { Breakdown } from './use-breakdowns';

const FIRST_LINES = 5;
const FURTHER_LINES = 30;

/** How many lines of a long list to draw, and the button for more of them. */
export function useShowMore(size: number): [shown: number, button: ReactNode] {
  const { t } = useTranslation('sales');
  const [shown, setShown] = useState(FIRST_LINES);
  const label = t('showMore', { count: Math.min(FURTHER_LINES, size - shown) });
  return [
    shown,
    size > shown && <Button kind="quiet" label={label} onPress={() => setShown(shown + FURTHER_LINES)} />,
  ];
}

export function BreakdownTile({ by, title, size, lines, range }: Breakdown & { range: DayRange }): ReactNode {
  const { t } = useTranslation('sales');
  const money = useMoney();
  const open = useOpenSales();
  const [shown, more] = useShowMore(size);
  return (
    <Tile flush title={title}>
      {lines(shown).map(({ key, name, detail, count, amount }) => (
        <ListRow
          key={key}
          onPress={() => open({ ...range, line: { by, key } })}
          title={name}
          subtitle={[t('count', { count }), detail].filter(Boolean).join(' · ')}
          trailing={
            <Row gap="xs" style={{ flexShrink: 1 }}>
              <Text kind="strong" style={{ flexShrink: 1 }}>
                {money(amount)}
              </Text>
              <Icon name="chevron-right" color="muted" />
            </Row>
          }
        />
      ))}
      {more}
    </Tile>
  );
}
