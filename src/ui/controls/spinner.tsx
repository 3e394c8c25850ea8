import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, ActivityIndicator as CssIndicator, Platform } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useColors, type Colors } from '../theme';
import { Icon } from './icon';

/** In a browser, Paper's indicator renders again for every frame, while the screen is at its busiest. */
const Indicator = Platform.OS === 'web' ? CssIndicator : ActivityIndicator;

/** Decoration beside words that say what is under way. It stands still for those who ask for less motion. */
export function Spinner({ size = 20, color = 'accent' }: { size?: number; color?: keyof Colors }): ReactNode {
  const colors = useColors();
  const [still, setStill] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced && setStill(true));
  }, []);
  if (still) return <Icon name="timer-sand" size={size} color={color} />;
  return <Indicator aria-hidden size={size} color={colors[color]} />;
}
