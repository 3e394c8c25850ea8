import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ALERT_TOPICS } from '@/hotspot/logs/alert-topics';
import { Chips } from '@/ui/controls/chips';
import { FieldFrame } from '@/ui/forms/input';
import { useSettings } from '@/ui/hooks/stored';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import type { ChangeSettings } from './use-change-settings';

export function AlertSettings({ change }: { change: ChangeSettings }): ReactNode {
  const { t } = useTranslation(['settings', 'logs']);
  const chosen = useSettings().alertTopics;
  const flip = (topic: string): void =>
    change(({ alertTopics }) => ({
      alertTopics: alertTopics.includes(topic)
        ? alertTopics.filter((other) => other !== topic)
        : [...alertTopics, topic],
    }));
  return (
    <Tile title={t('alerts.title')}>
      <Text kind="small" color="muted">
        {t('alerts.text')}
      </Text>
      <FieldFrame label={t('alerts.topics')}>
        <Chips<string>
          label={t('alerts.topics')}
          options={ALERT_TOPICS.map((topic) => ({ value: topic, label: t(`logs:topics.${topic}`) }))}
          selected={chosen}
          onPress={flip}
        />
      </FieldFrame>
    </Tile>
  );
}
