import { unstable_useIsNavigating as useIsNavigating } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { themedStyles } from './theme';

/** The next screen is built a little at a time. Meanwhile this one stays in sight, but takes no more taps. */
export function ScreenFrame({ inView, children }: { inView: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const leaving = useIsNavigating() && inView;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={leaving || undefined}
      style={[styles.frame, leaving && styles.leaving, !inView && styles.behind]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.ground },
  leaving: { pointerEvents: 'none' },
  // A screen behind another keeps its state, but must not take the keyboard's focus.
  behind: Platform.OS === 'web' ? { display: 'none' } : {},
}));
