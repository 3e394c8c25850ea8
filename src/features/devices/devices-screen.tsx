import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/connection/add-button';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { Chips } from '@/ui/controls/chips';
import { ErrorNotice } from '@/ui/feedback/notice';
import { ListTools } from '@/ui/lists/list-tools';
import { DEVICES_KEY } from './device-data';
import { BindingForm, GardenForm } from './rule-forms';
import { BindingsSection, GardenSection } from './rule-sections';
import { CookiesSection, HostsSection, LeasesSection } from './seen-sections';
import { useDeviceActions } from './use-device-actions';

const SECTIONS = {
  hosts: { List: HostsSection, Form: undefined },
  bindings: { List: BindingsSection, Form: BindingForm },
  garden: { List: GardenSection, Form: GardenForm },
  cookies: { List: CookiesSection, Form: undefined },
  leases: { List: LeasesSection, Form: undefined },
};

type Section = keyof typeof SECTIONS;

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation('devices');
  const queries = useQueryClient();
  const { canWrite } = useAccess();
  const actions = useDeviceActions();
  const [section, setSection] = useState<Section>('hosts');
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const { List, Form } = SECTIONS[section];
  const refresh = (): Promise<void> => queries.invalidateQueries({ queryKey: DEVICES_KEY });
  return (
    <RouterScreen
      list
      title={t('title')}
      onRefresh={refresh}
      banner={
        !canWrite ? <ReadOnlyNotice /> : actions.error ? <ErrorNotice error={actions.error} /> : undefined
      }
      footer={Form && <AddButton onPress={() => setAdding(true)} />}
    >
      <ListTools wrapChips search={search} onSearch={setSearch} placeholder={t('searchHint')}>
        <Chips
          label={t('show')}
          options={(Object.keys(SECTIONS) as Section[]).map((value) => ({
            value,
            label: t(`sections.${value}`),
          }))}
          selected={[section]}
          onPress={setSection}
        />
      </ListTools>
      <List search={search} onClearSearch={() => setSearch('')} onRefresh={refresh} actions={actions} />
      {adding && Form && <Form onClose={() => setAdding(false)} />}
    </RouterScreen>
  );
}
