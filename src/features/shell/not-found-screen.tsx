import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/feedback/states';
import { Screen } from '@/ui/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const home = { label: t('notFound.home'), onPress: () => router.replace('/') };
  return (
    <Screen title={t('appName')}>
      <EmptyState icon="map-marker-question-outline" title={t('notFound.title')} actions={[home]} />
    </Screen>
  );
}
