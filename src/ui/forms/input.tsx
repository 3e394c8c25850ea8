import { useContext, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from '../controls/icon';
import { Column } from '../layout';
import { Text } from '../text';
import { outlined, space, TARGET, themedStyles, useColors } from '../theme';
import { useDirection } from '../theme/direction';
import { useTextStyle } from '../theme/text-size';
import { EnterSubmits } from './enter-submits';

interface FrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({ label, hint, error, children }: FrameProps): ReactNode {
  return (
    <Column gap="xs">
      <Text kind="label">{label}</Text>
      {children}
      {error || hint ? (
        <Text kind="note" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </Column>
  );
}

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  icon?: IconName;
  /** A button inside the box. */
  accessory?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** What is typed here is a name, a code or an address, so nothing corrects or capitalises it. */
export function Input({ label, invalid, icon, accessory, onBlur, ...rest }: InputProps): ReactNode {
  const colors = useColors();
  const styles = useInputStyles();
  const sized = useTextStyle('body');
  const submit = useContext(EnterSubmits);
  // What is typed sets its own direction. Until then the placeholder follows the language.
  const empty = { writingDirection: useDirection() };
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon name={icon} color="muted" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        placeholderTextColor={colors.muted}
        // A phone's return key puts the keyboard away, which must not send a half-filled form.
        onSubmitEditing={Platform.OS === 'web' ? () => submit?.() : undefined}
        {...rest}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[sized, styles.text, !rest.value && empty, rest.multiline && styles.lines]}
      />
      {accessory}
    </View>
  );
}

export const useInputStyles = themedStyles((colors) => ({
  box: {
    ...outlined(colors),
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    backgroundColor: colors.surface,
  },
  focused: { outlineColor: colors.mango, outlineWidth: 3, outlineStyle: 'solid' },
  invalid: { borderColor: colors.danger },
  lines: { paddingVertical: space.md, textAlignVertical: 'top' },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingEnd: space.md,
    color: colors.ink,
    textAlign: 'start',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
