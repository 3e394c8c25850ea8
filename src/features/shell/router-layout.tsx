import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DEMO_ROUTER_ID } from '@/connection/connection';
import { SavedConnection } from '@/connection/saved-connection';
import { SendEntries } from '@/connection/unsent-entries';
import { guardRouter } from '../counter-mode/guards';
import { DemoConnection } from '../demo/demo-connection';
import { LogWatch } from '../logs/log-watch';
import { FinishPayments } from '../members/finish-payments';
import { SettleRenewals } from './settle-renewals';
import { WithSideRail } from './side-rail';
import { TidyUp } from './tidy-up';

export function RouterLayout(): ReactNode {
  const { routerId } = useLocalSearchParams<{ routerId: string }>();
  const screens = (
    <>
      <WithSideRail>
        <Stack screenLayout={guardRouter} screenOptions={{ headerShown: false }} />
      </WithSideRail>
      <TidyUp />
      <LogWatch />
      <SendEntries />
      <FinishPayments />
      <SettleRenewals />
    </>
  );
  if (routerId === DEMO_ROUTER_ID) return <DemoConnection>{screens}</DemoConnection>;
  return <SavedConnection routerId={routerId}>{screens}</SavedConnection>;
}
