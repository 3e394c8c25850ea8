import { router as navigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/controls/button';
import { Chips } from '@/ui/controls/chips';
import { ErrorNotice } from '@/ui/feedback/notice';
import { FieldFrame } from '@/ui/forms/input';
import { useSettings } from '@/ui/hooks/stored';
import { Grid } from '@/ui/layout';
import { Facts } from '@/ui/layout/facts';
import { Tile } from '@/ui/layout/tile';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import project from '../../../package.json';
import { AlertSettings } from './alert-settings';
import { ClearData } from './clear-data';
import { LanguageSetting } from './language-setting';
import { LockSetting } from './lock-setting';
import { RefreshSettings } from './refresh-settings';
import { useChangeSettings } from './use-change-settings';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'routers']);
  const { theme } = useSettings();
  const { change, error } = useChangeSettings();
  return (
    <Screen wide title={t('title')} banner={error ? <ErrorNotice error={error} /> : undefined}>
      <Grid cellWidth={320}>
        <Tile title={t('app')}>
          <LanguageSetting />
          <FieldFrame label={t('theme.label')}>
            <Chips
              label={t('theme.label')}
              options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
              selected={[theme]}
              onPress={(chosen) => change(() => ({ theme: chosen }))}
            />
          </FieldFrame>
          <LockSetting />
        </Tile>
        <RefreshSettings change={change} />
        <AlertSettings change={change} />
        <Tile title={t('data')}>
          <Button
            icon="shield-lock-outline"
            label={t('routers:backup')}
            onPress={() => navigation.push('/backup')}
          />
          <ClearData />
        </Tile>
        <Tile title={t('about.title')}>
          <Text kind="small">{t('about.privacy')}</Text>
          <Facts facts={[[t('about.version'), project.version]]} />
        </Tile>
      </Grid>
    </Screen>
  );
}
