import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { LiveSession } from '@/hotspot/sessions/speeds';
import { MINUTE } from '@/routeros/values/duration';
import { Badge } from '@/ui/badge';
import { useFormat } from '@/ui/format/use-format';
import { Icon, type IconName } from '@/ui/icon';
import { Row, useWideWindow } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

const ENDING_SOON = 10 * MINUTE;

interface Props {
  session: LiveSession;
  deviceName: string | undefined;
  onOpen: (session: LiveSession) => void;
}

export const SessionRow = memo(function SessionRow({ session, deviceName, onOpen }: Props): ReactNode {
  const { t } = useTranslation('active');
  const format = useFormat();
  const styles = useStyles();
  const wide = useWideWindow();
  const { user, address, macAddress, timeLeft, speed } = session;
  const line = [styles.line, wide && styles.column];
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(session)}
      style={({ pressed }) => [styles.row, wide && styles.columns, pressed && styles.pressed]}
    >
      <Row style={line}>
        <View style={styles.names}>
          <Text kind="strong">{user}</Text>
          <Text kind="small" color="muted" numberOfLines={1} style={styles.device}>
            {deviceName}
          </Text>
        </View>
        <Text kind="strong" color="accent">
          {speed ? format.bitRate(speed.up + speed.down) : ''}
        </Text>
      </Row>
      <Row wrap style={line}>
        <Text kind="small" color="muted">
          {address}
        </Text>
        <Text kind="small" color="muted">
          {macAddress}
        </Text>
      </Row>
      <Row wrap style={[line, wide && styles.amounts]}>
        <Amount icon="clock-outline" label={t('facts.uptime')} text={format.duration(session.uptime)} />
        <Amount icon="arrow-down" label={t('facts.downloaded')} text={format.bytes(session.downloaded)} />
        <Amount icon="arrow-up" label={t('facts.uploaded')} text={format.bytes(session.uploaded)} />
        {timeLeft !== undefined && (
          <Badge
            label={t('left', { time: format.duration(timeLeft, timeLeft < 60 * MINUTE ? 1 : 2) })}
            tone={timeLeft < ENDING_SOON ? 'warning' : 'good'}
          />
        )}
      </Row>
    </Pressable>
  );
});

function Amount({ icon, label, text }: { icon: IconName; label: string; text: string }): ReactNode {
  return (
    <Row style={{ gap: 2 }}>
      <View role="img" aria-label={label}>
        <Icon name={icon} color="muted" size={14} />
      </View>
      <Text kind="tiny">{text}</Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  pressed: { backgroundColor: colors.wash },
  columns: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: space.xl },
  line: { minHeight: 22, rowGap: 0, alignContent: 'center' },
  column: { flex: 1 },
  amounts: { flex: 1.2 },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  device: { flexGrow: 1, flexBasis: 60 },
}));
