import { router as navigation, useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useConnection, useGo } from '@/connection/connection';
import { useCounterMode } from '@/connection/counter-mode';
import { useWideWindow } from '@/ui/layout';
import { TabBar } from './tab-bar';

/** In a wide window the tabs stay beside every screen of the router. */
export function WithSideRail({ children }: { children: ReactNode }): ReactNode {
  const atCounter = useCounterMode() !== undefined;
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {useWideWindow() && !atCounter && <SideRail />}
      <View style={{ flex: 1 }}>{children}</View>
    </View>
  );
}

function SideRail(): ReactNode {
  const { id } = useConnection().router;
  const go = useGo();
  const [folder, name] = (useSegments() as string[]).slice(-2);
  const inView = folder === '(tabs)' ? name : undefined;
  // A screen above the tabs keeps the one that it was opened from marked.
  const [last, setLast] = useState(inView);
  if (inView && inView !== last) setLast(inView);
  const open = (tab: string): void =>
    inView ? go.navigate(tab) : navigation.dismissTo(`/router/${id}/${tab}`);
  return <TabBar rail current={last} onOpen={open} />;
}
