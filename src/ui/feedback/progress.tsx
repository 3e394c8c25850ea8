import { useEffect, type ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { stayAwake } from '@/platform/awake';
import { Column } from '../layout';
import { Text } from '../text';
import { outlined, themedStyles } from '../theme';
import { useDirection } from '../theme/direction';

/** The bar moves in steps, which leaves the processor to the work that it reports. */
const IN_STEPS = { animation: { scale: 0 } };

/** A bar for work of known size. The label says it in words. The screen stays on meanwhile, since a sleeping phone halts the work. */
export function Progress({ done, total, label }: { done: number; total: number; label: string }): ReactNode {
  const styles = useStyles();
  useEffect(stayAwake, []);
  // Paper fills the way that the phone runs, which need not be the way of the app's language.
  const mirrored = (useDirection() === 'rtl') !== I18nManager.getConstants().isRTL;
  return (
    <Column gap="xs">
      <Text kind="label">{label}</Text>
      <View style={[styles.frame, mirrored && styles.mirrored]}>
        <ProgressBar
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={done}
          progress={total > 0 ? Math.min(1, done / total) : 0}
          theme={IN_STEPS}
          style={styles.track}
        />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { ...outlined(colors), overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
  track: { height: 14, backgroundColor: colors.surface },
}));
