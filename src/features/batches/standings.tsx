import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BatchStock } from '@/hotspot/stock/stock';
import type { Standing } from '@/hotspot/voucher/standing';
import { Badge } from '@/ui/controls/badge';
import { useColors, type Colors, type Tone } from '@/ui/theme';

const LOOKS: Record<Standing, { tone: Tone; bar: keyof Colors }> = {
  unused: { tone: 'info', bar: 'accent' },
  counted: { tone: 'info', bar: 'accent' },
  held: { tone: 'warning', bar: 'series' },
  'in-use': { tone: 'good', bar: 'good' },
  finished: { tone: 'neutral', bar: 'rule' },
  removed: { tone: 'neutral', bar: 'rule' },
};

const ALWAYS_NAMED: Standing[] = ['unused', 'in-use', 'finished'];

/** The rarer ones are named only where they occur. */
export function standingsOf({ counts }: BatchStock): Standing[] {
  return (Object.keys(LOOKS) as Standing[]).filter(
    (standing) => counts[standing] > 0 || ALWAYS_NAMED.includes(standing),
  );
}

export function StandingBadge({ standing }: { standing: Standing }): ReactNode {
  const { t } = useTranslation('batches');
  return <Badge label={t(`standing.${standing}`)} tone={LOOKS[standing].tone} />;
}

/** How far a batch has sold. The counts beside it say the same in words. */
export function StandingsBar({ batch }: { batch: BatchStock }): ReactNode {
  const colors = useColors();
  const shown = standingsOf(batch).filter((standing) => batch.counts[standing] > 0);
  return (
    <View aria-hidden style={{ flexDirection: 'row', height: 8, gap: 2, marginVertical: 3 }}>
      {shown.map((standing) => (
        <View
          key={standing}
          style={{
            flexGrow: batch.counts[standing],
            borderRadius: 2,
            backgroundColor: colors[LOOKS[standing].bar],
          }}
        />
      ))}
    </View>
  );
}
