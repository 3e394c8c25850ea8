import { router as navigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/ui/controls/button';
import { failureText } from '@/ui/feedback/error-text';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { useAction } from '@/ui/hooks/use-action';
import { useConnection, useHealth } from './connection';
import { useCounterMode } from './counter-mode';
import { needsOperator } from './health';

export function HealthBanner(): ReactNode {
  const { t } = useTranslation('connection');
  const format = useFormat();
  const { router, reconnect, askForPassword } = useConnection();
  const atCounter = useCounterMode() !== undefined;
  const state = useHealth((whole) => whole);
  const retry = useAction(reconnect);
  if (!state.failure) return null;

  const { title, text } = failureText(state.failure);
  const stopped = needsOperator(state);
  const actions: Action[] = [];
  if (stopped || state.phase !== 'connected') {
    actions.push({ label: t('reconnect'), onPress: retry.start, disabled: retry.busy });
  }
  if (atCounter && askForPassword && state.failure.kind === 'unauthorized') {
    actions.push({ label: t('password.again'), onPress: askForPassword });
  }
  if (!atCounter && (stopped || state.phase === 'failed')) {
    actions.push({ label: t('editRouter'), onPress: () => navigation.push(`/routers/${router.id}`) });
  }
  const age =
    state.answeredAt && !stopped && t('lastValues', { time: format.phoneTime(state.answeredAt, 'time') });
  return (
    <Notice
      tone={actions.length > 0 ? 'danger' : 'warning'}
      icon={stopped ? 'lock-alert-outline' : 'wifi-off'}
      title={title}
      text={age || text}
      actions={actions}
    />
  );
}
