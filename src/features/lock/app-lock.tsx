import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Lock } from '@/connection/lock/lock';
import { LockContext } from '@/connection/lock/lock-context';
import { privacy } from '@/platform/privacy';
import { unlock } from '@/platform/unlock';
import { useSettings } from '@/ui/hooks/stored';
import { CoveredContext } from '@/ui/overlays/covered';
import { useColors } from '@/ui/theme';
import { LockScreen } from './lock-screen';

/** Mounts nothing before the first unlock. Later it only covers the app, so that nothing typed is lost. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const enabled = useSettings().appLock && unlock.supported;
  const backgroundColor = useColors().ground;
  const [started, setStarted] = useState(!enabled);
  const [lock] = useState(() => new Lock(enabled ? 'locked' : 'open'));
  const phase = useSyncExternalStore(lock.subscribe, lock.current);
  const locked = phase === 'locked';

  useEffect(() => privacy.hideFromAppSwitcher(enabled), [enabled]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') lock.returned();
      else if (enabled && state === 'background') lock.left();
    });
    return () => subscription.remove();
  }, [lock, enabled]);

  const open = (): void => {
    lock.open();
    setStarted(true);
  };
  return (
    <LockContext value={lock}>
      <CoveredContext value={locked}>
        <View aria-hidden={locked || undefined} collapsable={false} style={{ flex: 1 }}>
          {started && children}
        </View>
      </CoveredContext>
      {/* Drawn on leaving, so that the first frame after a long absence shows no data. */}
      {phase !== 'open' && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
          {locked && <LockScreen onUnlocked={open} />}
        </View>
      )}
    </LockContext>
  );
}
