import { unstable_useIsNavigating as useIsNavigating } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { themedStyles } from '../theme';

/** The next screen is built a little at a time. Meanwhile this one stays in sight, but takes no more taps. */
export function ScreenFrame({ inView, children }: { inView: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const leaving = useIsNavigating() && inView;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={leaving || undefined}
      style={[styles.frame, !inView && styles.behind]}
    >
      {children}
      {leaving && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.ground },
  // A screen behind another keeps its state, but must not take the keyboard's focus.
  behind: Platform.OS === 'web' ? { display: 'none' } : {},
}));
