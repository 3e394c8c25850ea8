import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SavedConnection } from '../connection/saved-connection';
import { LogWatch } from '../logs/log-watch';
import { FinishDeleteCheck } from '../profiles/finish-delete-check';

export function RouterLayout(): ReactNode {
  const { routerId } = useLocalSearchParams<{ routerId: string }>();
  return (
    <SavedConnection routerId={routerId}>
      <Stack screenOptions={{ headerShown: false }} />
      <FinishDeleteCheck />
      <LogWatch />
    </SavedConnection>
  );
}
