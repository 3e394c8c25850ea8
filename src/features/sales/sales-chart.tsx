import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '@/connection/use-site';
import type { DayRange } from '@/hotspot/days';
import type { Bars } from '@/hotspot/figures/report';
import type { WallTime } from '@/routeros/values/wall-time';
import { useFormat } from '@/ui/format/use-format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { OUTLINE, space, themedStyles } from '@/ui/theme';
import { Direction } from '@/ui/theme/direction';

/** Days before the range, drawn for comparison, are hollow. */
export function SalesChart({ unit, bars, range }: Bars & { range: DayRange }): ReactNode {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const money = useMoney();
  const styles = useStyles();
  const [first, last] = [bars[0], bars.at(-1)];
  if (!first || !last) return null;
  const best = bars.reduce((top, bar) => (bar.amount > top.amount ? bar : top));
  if (best.amount === 0) return null;

  const when = (at: WallTime): string => format.wallTime(at, unit);
  const peak = t(`chart.best.${unit}`, { amount: money(best.amount), when: when(best.subject) });
  const label = t('chart.label', { first: when(first.subject), last: when(last.subject), peak });
  return (
    <Column accessible role="img" aria-label={label} gap="xs">
      <Text kind="tiny" color="muted">
        {peak}
      </Text>
      <Direction value="ltr" style={{ gap: space.xs }}>
        <View style={[styles.plot, { columnGap: bars.length > 31 ? 1 : 3 }]}>
          {bars.map(({ subject, amount }) => (
            <View key={subject} style={styles.slot}>
              {amount > 0 && (
                <View
                  style={[
                    styles.bar,
                    unit === 'day' && subject < range.first && styles.hollow,
                    { height: `${(100 * amount) / best.amount}%` },
                  ]}
                />
              )}
            </View>
          ))}
        </View>
        <Row style={{ justifyContent: 'space-between' }}>
          {[...new Set([first, last])].map(({ subject }) => (
            <Text key={subject} kind="tiny" color="muted" style={{ flexShrink: 1 }}>
              {when(subject)}
            </Text>
          ))}
        </Row>
      </Direction>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  plot: {
    height: 132,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    borderBottomWidth: OUTLINE,
    borderBottomColor: colors.outline,
  },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '100%',
    maxWidth: 56,
    minHeight: OUTLINE,
    borderTopStartRadius: 3,
    borderTopEndRadius: 3,
    backgroundColor: colors.accent,
  },
  hollow: { backgroundColor: colors.wash, borderColor: colors.accent, borderWidth: 1, borderBottomWidth: 0 },
}));
