import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { QueryView } from '@/connection/query-view';
import { chartedInterface } from '@/hotspot/monitor/traffic';
import { put } from '@/storage/table';
import { charts } from '@/storage/tables/charts';
import { Chip } from '@/ui/controls/chips';
import { ErrorNotice } from '@/ui/feedback/notice';
import { OptionSheet } from '@/ui/forms/select';
import { useRecord, useStorage } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { useInterfaces, useTraffic } from './readings';
import { TrafficChart } from './traffic-chart';

export const TrafficTile = memo(function TrafficTile(): ReactNode {
  const { t } = useTranslation('dashboard');
  const storage = useStorage();
  const place = { routerId: useConnection().router.id };
  const query = useInterfaces();
  const name = chartedInterface(query.data ?? [], useRecord(charts, place)?.interfaceName);
  const choose = useAction((interfaceName: string) => storage.save([put(charts, place, { interfaceName })]));
  const [picking, setPicking] = useState(false);
  const picker = name && (
    <Chip
      icon="chevron-down"
      label={name}
      aria-label={t('traffic.interfaceNamed', { name })}
      onPress={() => setPicking(true)}
    />
  );
  return (
    <Tile title={t('traffic.title')} accessory={picker}>
      <ErrorNotice error={choose.error} />
      <QueryView query={query}>
        {() => (name ? <Traffic name={name} /> : <Text color="muted">{t('traffic.noInterfaces')}</Text>)}
      </QueryView>
      {picking && (
        <OptionSheet
          label={t('traffic.interface')}
          value={name}
          options={(query.data ?? []).map((each) => ({
            value: each.name,
            label: each.name,
            detail: each.running ? each.comment : t('traffic.noLink'),
          }))}
          onChange={choose.start}
          onClose={() => setPicking(false)}
        />
      )}
    </Tile>
  );
});

function Traffic({ name }: { name: string }): ReactNode {
  return <QueryView query={useTraffic(name)}>{(samples) => <TrafficChart samples={samples} />}</QueryView>;
}
