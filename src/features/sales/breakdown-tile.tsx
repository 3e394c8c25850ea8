import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/connection/use-site';
import { Button } from '@/ui/controls/button';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { Text } from '@/ui/text';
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

export function BreakdownTile({ title, size, lines }: Breakdown): ReactNode {
  const { t } = useTranslation('sales');
  const money = useMoney();
  const [shown, more] = useShowMore(size);
  return (
    <Tile flush title={title}>
      {lines(shown).map(({ name, detail, count, amount }, index) => (
        <ListRow
          key={index}
          title={name}
          subtitle={[t('count', { count }), detail].filter(Boolean).join(' · ')}
          trailing={
            <Text kind="strong" style={{ flexShrink: 1 }}>
              {money(amount)}
            </Text>
          }
        />
      ))}
      {more}
    </Tile>
  );
}
