import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { LiveSession } from '@/hotspot/sessions/speeds';
import { MINUTE } from '@/routeros/values/duration';
import { Badge } from '@/ui/controls/badge';
import { Icon, type IconName } from '@/ui/controls/icon';
import { useFormat } from '@/ui/format/use-format';
import { Row } from '@/ui/layout';
import { Cells, ColumnTitles } from '@/ui/layout/columns';
import { Text } from '@/ui/text';
import { space, TARGET, themedStyles } from '@/ui/theme';
import { useFontScale } from '@/ui/theme/text-size';
import { useSessionTable } from './use-session-table';

const ENDING_SOON = 10 * MINUTE;
const COLUMNS = {
  user: 3,
  device: 3.6,
  address: 3,
  macAddress: 4.2,
  uptime: 2.2,
  downloaded: 2.6,
  uploaded: 2.4,
  speed: 3,
  timeLeft: 2.8,
};

interface Props {
  session: LiveSession;
  deviceName: string | undefined;
  onOpen: (session: LiveSession) => void;
}

export const SessionRow = memo(function SessionRow({ session, deviceName, onOpen }: Props): ReactNode {
  const { t } = useTranslation('active');
  const format = useFormat();
  const styles = useStyles();
  const fontScale = useFontScale();
  const wide = useSessionTable();
  const { user, address, macAddress, timeLeft, speed } = session;
  const name = (
    <Text kind="strong" style={styles.shrinks}>
      {user}
    </Text>
  );
  const rate = (
    <Text kind="strong" color="accent">
      {speed ? format.bitRate(speed.up + speed.down) : ''}
    </Text>
  );
  const left = timeLeft !== undefined && (
    <Badge
      label={t('left', { time: format.duration(timeLeft, timeLeft < 60 * MINUTE ? 1 : 2) })}
      tone={timeLeft < ENDING_SOON ? 'warning' : 'good'}
    />
  );
  const uptime = format.duration(session.uptime);
  const downloaded = format.bytes(session.downloaded);
  const uploaded = format.bytes(session.uploaded);
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(session)}
      style={({ pressed }) => [styles.row, wide && styles.columns, pressed && styles.pressed]}
    >
      {wide ? (
        <Cells
          shares={COLUMNS}
          cells={{
            user: name,
            device: deviceName ?? '',
            address,
            macAddress,
            uptime,
            downloaded,
            uploaded,
            speed: rate,
            timeLeft: left,
          }}
        />
      ) : (
        <>
          <Row wrap style={styles.line}>
            <View style={[styles.names, { flexBasis: 120 * fontScale }]}>
              {name}
              <Text kind="small" color="muted" numberOfLines={1} style={styles.device}>
                {deviceName}
              </Text>
            </View>
            {rate}
          </Row>
          <Row wrap style={styles.line}>
            <Text kind="small" color="muted">
              {address}
            </Text>
            <Text kind="small" color="muted">
              {macAddress}
            </Text>
          </Row>
          <Row wrap style={styles.line}>
            <Amount icon="clock-outline" label={t('facts.uptime')} text={uptime} />
            <Amount icon="arrow-down" label={t('facts.downloaded')} text={downloaded} />
            <Amount icon="arrow-up" label={t('facts.uploaded')} text={uploaded} />
            {left}
          </Row>
        </>
      )}
    </Pressable>
  );
});

export function SessionTitles(): ReactNode {
  const { t } = useTranslation('active');
  return <ColumnTitles shares={COLUMNS} titleOf={(column) => t(`facts.${column}`)} />;
}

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
  columns: { minHeight: TARGET, flexDirection: 'row', paddingHorizontal: space.lg },
  line: { minHeight: 22, rowGap: 0, alignContent: 'center' },
  shrinks: { flexShrink: 1 },
  names: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  device: { flexGrow: 1, flexBasis: 60 },
}));
