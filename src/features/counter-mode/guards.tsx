import { Redirect, router as navigation } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { opensAtCounter, useCounterMode } from '@/connection/counter-mode';
import { GateScreen } from '@/ui/screen/gate-screen';

// Each is a stack's `screenLayout`, so it stands before every screen, whether a link, a reload or Back led there.

interface Props {
  route: { name: string; params?: { routerId?: string } };
  children: ReactNode;
}

/** It waits for a tap, as the router list does, before a login is sent to whoever holds the router's address. */
function AppGuard({ route, children }: Props): ReactNode {
  const { t } = useTranslation('counter');
  const mode = useCounterMode();
  if (!mode || (route.name === 'router/[routerId]' && route.params?.routerId === mode.routerId))
    return children;
  const open = (): void => navigation.replace(`/router/${mode.routerId}/counter`);
  return (
    <GateScreen
      icon="cash-register"
      title={t('title')}
      text={t('gate.text')}
      action={{ label: t('gate.open'), onPress: open }}
    />
  );
}

function RouterGuard({ route, children }: Props): ReactNode {
  const mode = useCounterMode();
  return !mode || opensAtCounter(route.name) ? (
    children
  ) : (
    <Redirect href={`/router/${mode.routerId}/counter`} />
  );
}

export const guardApp = ({ route, children }: Props): ReactElement => (
  <AppGuard route={route}>{children}</AppGuard>
);

export const guardRouter = ({ route, children }: Props): ReactElement => (
  <RouterGuard route={route}>{children}</RouterGuard>
);
