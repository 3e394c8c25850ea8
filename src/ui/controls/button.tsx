import { createContext, useContext, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { StaleContext, Text } from '../text';
import { outlined, RADIUS, raised, space, TARGET, themedStyles, useColors, type Colors } from '../theme';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';

/** Something that a person can do, wherever it is shown: a button, a menu item, a notice's next step. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  /** A screen has one `primary` action. */
  kind?: keyof typeof LOOKS;
}

const LOOKS = {
  primary: { fill: 'mango', text: 'onMango' },
  secondary: { fill: 'surface', text: 'ink' },
  danger: { fill: 'dangerWash', text: 'danger' },
  quiet: { fill: undefined, text: 'accent' },
} satisfies Record<string, { fill: keyof Colors | undefined; text: keyof Colors }>;

/** How far labels may grow with the person's text size. Set around buttons that never scroll away. */
export const MostLabelZoom = createContext<number | undefined>(undefined);

interface Props extends Action {
  /** Shows that the work is under way, and ignores further taps. */
  busy?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

export function Button({ label, onPress, icon, kind = 'secondary', disabled, busy, grow }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const mostZoom = useContext(MostLabelZoom);
  const { fill } = LOOKS[kind];
  const text = disabled ? 'muted' : LOOKS[kind].text;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        grow && styles.grow,
        fill
          ? [outlined(colors), raised(pressed), { backgroundColor: colors[fill] }]
          : pressed && styles.washed,
        kind === 'primary' && styles.primary,
        disabled && fill && styles.disabled,
      ]}
    >
      {busy ? <Spinner color={text} /> : icon && <Icon name={icon} color={text} size={22} />}
      <StaleContext value={false}>
        <Text kind="strong" color={text} centered maxFontSizeMultiplier={mostZoom} style={styles.label}>
          {label}
        </Text>
      </StaleContext>
    </Pressable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  /** In a screen's header. */
  onSign?: boolean;
}

export function IconButton({ label, icon, onPress, disabled, onSign }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.icon, (pressed || disabled) && styles.faded]}
    >
      <Icon name={icon} color={onSign ? 'onSign' : 'ink'} />
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
  },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  primary: { borderColor: colors.mangoEdge },
  washed: { backgroundColor: colors.wash },
  disabled: { backgroundColor: colors.wash, borderColor: colors.rule },
  icon: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: { opacity: 0.45 },
}));
