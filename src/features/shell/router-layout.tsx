import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SavedConnection } from '../connection/saved-connection';

export function RouterLayout(): ReactNode {
  const { routerId } = useLocalSearchParams<{ routerId: string }>();
  return (
    <SavedConnection routerId={routerId}>
      <Stack screenOptions={{ headerShown: false }} />
    </SavedConnection>
  );
}
