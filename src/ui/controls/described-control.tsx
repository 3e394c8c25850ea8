import { useId, useState, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  /** The whole of the accessible name. */
  label: string;
  /** What else the control shows: its value, or a hint. */
  description: string | undefined;
  style: (state: { pressed: boolean }) => StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control that shows more than its name. */
export function DescribedControl({ label, description, ...control }: Props): ReactNode {
  if (Platform.OS === 'web' && description) return <Overlaid label={label} {...control} />;
  return <Pressable role="button" aria-label={label} accessibilityHint={description} {...control} />;
}

/** Voice control in a browser expects all text inside a control to be its name, so the text lies beneath. */
function Overlaid({ label, style, children, ...control }: Omit<Props, 'description'>): ReactNode {
  const id = useId();
  const [pressed, setPressed] = useState(false);
  return (
    <View>
      <View id={id} style={style({ pressed })}>
        {children}
      </View>
      <Pressable
        role="button"
        aria-label={label}
        aria-describedby={id}
        {...control}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
