import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DescribedControl } from '../controls/described-control';
import { Icon } from '../controls/icon';
import { Text } from '../text';
import { MOST_FRAME_ZOOM, outlined, space, TARGET, themedStyles } from '../theme';
import { useFontScale } from '../theme/text-size';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** In a screen's header. */
  onSign?: boolean;
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function Toggle({ label, hint, value, onChange, disabled, onSign }: ToggleProps): ReactNode {
  const styles = useStyles();
  // Large text needs the whole width.
  const hintBelow = useFontScale() > MOST_FRAME_ZOOM;
  const hintText = hint ? (
    <Text kind="note" color="muted" style={styles.hint}>
      {hint}
    </Text>
  ) : null;
  return (
    <DescribedControl
      role="switch"
      label={label}
      aria-checked={value}
      description={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [
        styles.row,
        onSign ? styles.inHeader : hintBelow && styles.wrapping,
        (pressed || disabled) && styles.faded,
      ]}
    >
      <View style={!onSign && styles.words}>
        <Text
          kind={onSign ? 'tiny' : 'strong'}
          color={onSign ? 'onSign' : 'ink'}
          maxFontSizeMultiplier={onSign ? MOST_FRAME_ZOOM : undefined}
        >
          {label}
        </Text>
        {!hintBelow && hintText}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={[styles.knob, value && styles.knobOn]}>
          {value && <Icon name="check-bold" size={14} color="mango" />}
        </View>
      </View>
      {hintBelow && hintText}
    </DescribedControl>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // The label goes under the switch, which leaves the title its width in any language.
  inHeader: { flexDirection: 'column-reverse', justifyContent: 'center', gap: 0, padding: space.xs },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  hint: { width: '100%' },
  faded: { opacity: 0.6 },
  words: { flex: 1 },
  track: {
    ...outlined(colors),
    width: 52,
    padding: 3,
    alignItems: 'flex-start',
    backgroundColor: colors.wash,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.mango, borderColor: colors.mangoEdge },
  knob: {
    width: 20,
    height: 20,
    borderRadius: 5,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.muted,
  },
  knobOn: { backgroundColor: colors.onMango },
}));
