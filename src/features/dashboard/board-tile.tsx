import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usedPercent } from '@/hotspot/monitor/usage';
import type { Resource } from '@/routeros/menus/resource';
import { Icon, type IconName } from '@/ui/controls/icon';
import { useFormat } from '@/ui/format/use-format';
import { Column, Grid, Row } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Gauge } from './gauge';
import { useHealth } from './readings';

const BUSY_PERCENT = 70;

/** Null draws the empty dials, while the first values are on their way. */
export function BoardTile({ resource }: { resource: Resource | null }): ReactNode {
  const { t } = useTranslation(['dashboard', 'common']);
  const format = useFormat();
  const styles = useStyles();
  const { celsius, volts } = useHealth() ?? {};
  const version = resource && (
    <Text kind="note" color="muted">
      {t('version', { version: resource.version })}
    </Text>
  );
  const cpu = resource && {
    percent: resource.cpuLoad,
    note: t(resource.cpuLoad < BUSY_PERCENT ? 'cpuCalm' : 'cpuBusy'),
  };
  const memory = resource && {
    percent: usedPercent(resource.freeMemory, resource.totalMemory),
    note: t('usedOf', {
      used: format.bytes(Math.max(0, resource.totalMemory - resource.freeMemory)),
      total: format.bytes(resource.totalMemory),
    }),
  };
  return (
    <Tile title={resource?.boardName ?? t('common:loading')} accessory={version}>
      <Grid cellWidth={128}>
        <Gauge label={t('cpu')} reading={cpu} />
        <Gauge label={t('memory')} reading={memory} />
      </Grid>
      <Row wrap style={styles.readings}>
        <Reading
          icon="clock-outline"
          label={t('uptime')}
          value={resource ? format.duration(resource.uptime, 3) : '–'}
        />
        {resource && resource.totalDisk > 0 && (
          <Reading icon="harddisk" label={t('freeDisk')} value={format.bytes(resource.freeDisk)} />
        )}
        {celsius !== undefined && (
          <Reading icon="thermometer" label={t('temperature')} value={t('celsius', { celsius })} />
        )}
        {volts !== undefined && (
          <Reading icon="flash-outline" label={t('voltage')} value={t('volts', { volts })} />
        )}
      </Row>
    </Tile>
  );
}

function Reading({ icon, label, value }: { icon: IconName; label: string; value: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible style={styles.reading}>
      <Icon name={icon} color="muted" size={22} />
      <Column style={styles.words}>
        <Text kind="tiny" color="muted">
          {label}
        </Text>
        <Text kind="strong">{value}</Text>
      </Column>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  readings: { borderTopWidth: 1, borderColor: colors.rule, paddingTop: space.sm },
  reading: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  words: { gap: 0, flexShrink: 1 },
}));
