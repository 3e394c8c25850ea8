import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { textStyles, useColors, type Colors } from './theme';

/** Inside it, text is greyed out: the values are the last known ones. */
export const StaleContext = createContext(false);

interface Props extends TextProps {
  kind?: keyof typeof textStyles;
  color?: keyof Colors;
  centered?: boolean;
}

const GREYED_WHEN_STALE: (keyof Colors)[] = ['ink', 'accent', 'good', 'series'];

export function Text({ kind = 'body', color = 'ink', centered, style, ...rest }: Props): ReactNode {
  const colors = useColors();
  const greyed = useContext(StaleContext) && GREYED_WHEN_STALE.includes(color);
  return (
    <NativeText
      role={kind === 'title' || kind === 'heading' ? 'heading' : undefined}
      {...rest}
      style={[
        textStyles[kind],
        { color: colors[greyed ? 'muted' : color], textAlign: centered ? 'center' : 'start' },
        style,
      ]}
    />
  );
}
