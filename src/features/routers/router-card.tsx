import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { endpointOf } from '@/connection/handles/endpoint-of';
import type { RouterDay } from '@/hotspot/figures/fleet-takings';
import { writeHost } from '@/hotspot/input/typed-host';
import { defaultPort } from '@/routeros/endpoint';
import type { SavedRouter } from '@/storage/tables/routers';
import { Badge } from '@/ui/controls/badge';
import { IconButton } from '@/ui/controls/button';
import { Icon, type IconName } from '@/ui/controls/icon';
import { useFormat } from '@/ui/format/use-format';
import { Row } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { space, TARGET, themedStyles, type Tone } from '@/ui/theme';
import { needsAttention, troubleOf, type Reading } from './reading';
import { RouterTakings } from './router-takings';

const STATUS: Record<SavedRouter['lastStatus'], { tone: Tone; icon: IconName }> = {
  online: { tone: 'good', icon: 'check-circle' },
  offline: { tone: 'danger', icon: 'close-circle' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
};

interface Props {
  router: SavedRouter;
  reading: Reading | undefined;
  day: RouterDay | undefined;
  onOpen: (router: SavedRouter) => void;
  onMenu: (router: SavedRouter) => void;
}

export const RouterCard = memo(function RouterCard({
  router,
  reading,
  day,
  onOpen,
  onMenu,
}: Props): ReactNode {
  const { t } = useTranslation('routers');
  const format = useFormat();
  const styles = useStyles();
  const { name, host, port, lastStatus, lastSeenAt } = router;
  const online = lastStatus === 'online';
  const trouble = online && troubleOf(reading);
  const load = online && reading && 'cpuLoad' in reading && reading;
  return (
    <View style={styles.cell}>
      <Tile
        style={needsAttention(router, reading) && styles.alarming}
        onPress={() => onOpen(router)}
        onLongPress={() => onMenu(router)}
      >
        <View style={styles.names}>
          <Text kind="title" role="none">
            {name}
          </Text>
          <Text kind="small" color="muted">
            {writeHost(host, port, defaultPort(endpointOf(router)))}
          </Text>
        </View>
        <Row wrap gap="md" style={styles.facts}>
          <Badge label={t(`status.${lastStatus}`)} {...STATUS[lastStatus]} />
          {trouble && <Badge tone="danger" icon="alert" label={t(`trouble.${trouble}`)} />}
          {load && load.users !== undefined && (
            <Fact icon="account-multiple" text={t('users', { count: load.users })} />
          )}
          {load && <Fact icon="chip" text={t('cpu', { percent: format.percent(load.cpuLoad) })} />}
          {lastStatus === 'offline' && lastSeenAt !== undefined && (
            <Text kind="small" color="muted" style={styles.shrinks}>
              {t('lastSeen', { time: format.phoneTime(lastSeenAt) })}
            </Text>
          )}
        </Row>
        {day && <RouterTakings {...day} />}
      </Tile>
      <View style={styles.menu}>
        <IconButton icon="dots-vertical" label={t('menu', { name })} onPress={() => onMenu(router)} />
      </View>
    </View>
  );
});

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} color="accent" size={18} />
      <Text kind="label">{text}</Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { flexGrow: 1, margin: space.md / 2 },
  alarming: { borderColor: colors.danger, borderStartWidth: 10 },
  names: { paddingEnd: TARGET - space.sm },
  facts: { rowGap: space.xs },
  shrinks: { flexShrink: 1 },
  menu: { position: 'absolute', top: space.xs, end: space.xs },
}));
