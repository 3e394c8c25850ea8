import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { POLL_SECONDS } from '@/storage/tables/settings';
import { Select } from '@/ui/forms/select';
import { useSettings } from '@/ui/hooks/stored';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import type { ChangeSettings } from './use-change-settings';

function choices(name: keyof typeof POLL_SECONDS): number[] {
  const { least, most } = POLL_SECONDS[name];
  return Array.from({ length: most - least + 1 }, (_, step) => least + step);
}

export function RefreshSettings({ change }: { change: ChangeSettings }): ReactNode {
  const { t } = useTranslation('settings');
  const current = useSettings();
  const interval = (name: keyof typeof POLL_SECONDS): ReactNode => (
    <Select
      label={t(`refresh.${name}`)}
      options={choices(name).map((count) => ({ value: count, label: t('refresh.every', { count }) }))}
      value={current[name]}
      onChange={(seconds) => change(() => ({ [name]: seconds }))}
    />
  );
  return (
    <Tile title={t('refresh.title')}>
      <Text kind="small" color="muted">
        {t('refresh.text')}
      </Text>
      {interval('dashboardPollSec')}
      {interval('activePollSec')}
    </Tile>
  );
}
