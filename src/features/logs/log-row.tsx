import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { isFailedHotspotLogin } from '@/hotspot/logs/filter';
import type { LogEntry } from '@/routeros/menus/log';
import { Badge } from '@/ui/controls/badge';
import { Row, useWideWindow } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, themedStyles, type Tone } from '@/ui/theme';
import { Direction } from '@/ui/theme/direction';

function toneOf(entry: LogEntry): Tone {
  if (entry.topics.includes('error') || entry.topics.includes('critical')) return 'danger';
  return entry.topics.includes('warning') || isFailedHotspotLogin(entry) ? 'warning' : 'neutral';
}

export const LogRow = memo(function LogRow({ entry }: { entry: LogEntry }): ReactNode {
  const styles = useStyles();
  const wide = useWideWindow();
  const tone = toneOf(entry);
  return (
    <View accessible style={[styles.row, wide && styles.columns]}>
      <Row wrap style={[styles.origin, wide && styles.originColumn]}>
        <Text kind="tiny" color="muted">
          {entry.time}
        </Text>
        <Badge label={entry.topics.join(', ')} tone={tone} icon={tone === 'neutral' ? undefined : 'alert'} />
      </Row>
      {/* Routers write in English. */}
      <Direction value="ltr" style={wide && styles.messageColumn}>
        <Text kind="note" selectable>
          {entry.message}
        </Text>
      </Direction>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  origin: { justifyContent: 'space-between', rowGap: 0 },
  originColumn: { width: 330, justifyContent: 'flex-start' },
  messageColumn: { flex: 1 },
}));
