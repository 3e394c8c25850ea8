import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme';

/** The room that a notch or a navigation bar takes beside a device that lies on its side. Both sides get it, in either reading direction. */
export function useSideInset(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right);
}

/** Keeps every screen clear of those. Headers and bars look after the top and the bottom. */
export function ClearOfSides({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = useColors().sign;
  return <View style={{ flex: 1, paddingHorizontal: useSideInset(), backgroundColor }}>{children}</View>;
}
