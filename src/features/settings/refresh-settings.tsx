import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/ui/forms/select';
import { useSettings } from '@/ui/stored';
import { Text } from '@/ui/text';
import { Tile } from '@/ui/tile';
import type { ChangeSettings } from './use-change-settings';

const SECONDS = {
  dashboardPollSec: [2, 3, 5, 10, 15, 30],
  activePollSec: [3, 5, 10, 15, 30, 60],
};

export function RefreshSettings({ change }: { change: ChangeSettings }): ReactNode {
  const { t } = useTranslation('settings');
  const current = useSettings();
  const interval = (name: keyof typeof SECONDS): ReactNode => (
    <Select
      label={t(`refresh.${name}`)}
      options={[...new Set([...SECONDS[name], current[name]])]
        .sort((a, b) => a - b)
        .map((count) => ({ value: count, label: t('refresh.every', { count }) }))}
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
