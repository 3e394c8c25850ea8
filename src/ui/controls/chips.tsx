import { memo, type ReactNode } from 'react';
import { ScrollView, TouchableOpacity, View } from 'react-native';
import { Row } from '../layout';
import { StaleContext, Text } from '../text';
import { outlined, space, TARGET, themedStyles } from '../theme';
import { Icon, type IconName } from './icon';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, where there is room for one. */
  detail?: string;
}

interface ChipProps {
  label: string;
  /** Where the label alone does not say what the chip is for. */
  'aria-label'?: string;
  selected?: boolean;
  icon?: IconName;
  onPress: () => void;
}

export function Chip({ label, selected, icon, onPress, 'aria-label': name = label }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'onAccent' : 'ink';
  return (
    // In a browser a Pressable would draw the chip again for each change of focus, ahead of the list that it filters.
    <TouchableOpacity
      accessibilityRole="button"
      aria-label={name}
      {...pressedState(selected)}
      onPress={() => onPress()}
      activeOpacity={0.6}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} color={color} size={18} />}
        <StaleContext value={false}>
          <Text kind="label" color={color} style={styles.label}>
            {label}
          </Text>
        </StaleContext>
      </View>
    </TouchableOpacity>
  );
}

/** Phones announce a toggled button as selected; browsers as pressed. */
export function pressedState(selected: boolean | undefined): object {
  return { accessibilityState: { selected }, 'aria-pressed': selected };
}

interface ChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** The chosen value, or all of them where several may be chosen. */
  selected: readonly Value[];
  onPress: (value: Value) => void;
  /** Further chips in the same row. */
  children?: ReactNode;
}

export function Chips<Value>({ label, options, selected, onPress, children }: ChipsProps<Value>): ReactNode {
  return (
    <Row wrap role="group" aria-label={label} style={{ rowGap: 0, columnGap: 6, flexShrink: 1 }}>
      {options.map(({ value, label: name }) => (
        <OptionChip
          key={name}
          label={name}
          value={value}
          selected={selected.includes(value)}
          onPress={onPress}
        />
      ))}
      {children}
    </Row>
  );
}

/** Given the same `onPress`, a tap draws again only the two chips that it changes. */
const OptionChip = memo(function OptionChip({ value, onPress, ...chip }) {
  return <Chip {...chip} onPress={() => onPress(value)} />;
}) as <Value>(props: {
  label: string;
  value: Value;
  selected: boolean;
  onPress: (value: Value) => void;
}) => ReactNode;

/** Keeps chips to one line that scrolls sideways, so that they leave a small screen to what they filter. */
export const ChipStrip = memo(function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      <View>{children}</View>
    </ScrollView>
  );
});

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TARGET, maxWidth: '100%', justifyContent: 'center', paddingVertical: space.xs },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  stripContent: { paddingHorizontal: space.md },
  chip: {
    ...outlined(colors),
    minHeight: 38,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
