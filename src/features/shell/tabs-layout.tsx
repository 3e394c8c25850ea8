import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useGo } from '@/connection/connection';
import { useWideWindow } from '@/ui/layout';
import { TabBar, TABS } from './tab-bar';

/** A wide window has the side rail in place of the bar. */
export function TabsLayout(): ReactNode {
  const wide = useWideWindow();
  const go = useGo();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) =>
        !wide && <TabBar current={state.routes[state.index]?.name} onOpen={go.navigate} />
      }
    >
      {TABS.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
