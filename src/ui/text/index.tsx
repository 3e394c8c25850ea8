import { createContext, memo, useContext, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { themedStyles, type Colors, type textStyles } from '../theme';
import { useDirection } from '../theme/direction';
import { useTextStyle } from '../theme/text-size';
import { inReadingOrder, runsRightToLeft } from '../translations/reading-order';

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

/** A list reuses a row for another item, and many of its words stay the same. */
export const Text = memo(function Text({
  kind = 'body',
  color = 'ink',
  centered,
  style,
  children,
  ...rest
}: Props): ReactNode {
  const inks = useInks();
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
        inks[greyed ? 'muted' : color],
        centered ? styles.centered : styles.atStart,
        mirrored && { writingDirection: arabic ? 'rtl' : 'ltr' },
        style,
      ]}
    >
      {arabic ? inReadingOrder(children) : children}
    </NativeText>
  );
});

// Styles made ahead cost a browser far less than those written at each drawing.
const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({ centered: { textAlign: 'center' }, atStart: { textAlign: 'start' } });
