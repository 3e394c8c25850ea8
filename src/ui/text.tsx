import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useDirection } from './direction';
import { useTextStyle } from './text-size';
import { useColors, type Colors, type textStyles } from './theme';
import { inReadingOrder, runsRightToLeft } from './translations/reading-order';

/** Inside it, text is greyed out: the values are the last known ones. */
export const StaleContext = createContext(false);

interface Props extends TextProps {
  kind?: keyof typeof textStyles;
  color?: keyof Colors;
  centered?: boolean;
}

const HEADINGS: Partial<Record<keyof typeof textStyles, object>> = {
  title: { role: 'heading' },
  heading: { role: 'heading', 'aria-level': 2 },
};
const GREYED_WHEN_STALE: (keyof Colors)[] = ['ink', 'accent', 'good', 'series'];

export function Text({ kind = 'body', color = 'ink', centered, style, children, ...rest }: Props): ReactNode {
  const colors = useColors();
  const sized = useTextStyle(kind, rest.maxFontSizeMultiplier);
  const greyed = useContext(StaleContext) && GREYED_WHEN_STALE.includes(color);
  const mirrored = useDirection() === 'rtl' && typeof children === 'string';
  // A code or an address on its own runs left to right, and gains no mark that could be copied with it.
  const arabic = mirrored && runsRightToLeft(children);
  return (
    <NativeText
      {...(rest.role === undefined && HEADINGS[kind])}
      {...rest}
      style={[
        sized,
        { color: colors[greyed ? 'muted' : color], textAlign: centered ? 'center' : 'start' },
        mirrored && { writingDirection: arabic ? 'rtl' : 'ltr' },
        style,
      ]}
    >
      {arabic ? inReadingOrder(children) : children}
    </NativeText>
  );
}
