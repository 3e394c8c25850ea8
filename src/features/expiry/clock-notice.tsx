import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useRouterClock } from '@/connection/router-data';
import { Notice } from '@/ui/feedback/notice';

/** For any screen that shows or changes dates. Shows nothing while the router's clock can be believed. */
export function ClockNotice(): ReactNode {
  const { t } = useTranslation('expiry');
  const go = useGo();
  const doubt = useRouterClock().data?.clockDoubt;
  if (!doubt) return null;
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t(doubt === 'unset' ? 'clock.wrong.title' : 'verdict.clock.title')}
      text={t('clock.notice')}
      actions={[{ label: t('clock.open'), onPress: () => go.push('expiry') }]}
    />
  );
}
