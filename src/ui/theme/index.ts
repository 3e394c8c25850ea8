import { createContext, useContext } from 'react';
import { Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const light = {
  ground: '#F4F0FC',
  surface: '#FFFFFF',
  /** Tracks, pressed rows and selected ones. */
  wash: '#E7DFFA',
  ink: '#1B1035',
  /** Secondary text, and values that have gone stale. */
  muted: '#54497A',
  outline: '#1B1035',
  rule: '#D9D0EE',
  /** The sign: headers and the tab bar. */
  sign: '#3B1A8F',
  onSign: '#FFFFFF',
  onSignMuted: '#D9CCFF',
  /** Violet for text and marks on the ground. */
  accent: '#4A21B5',
  onAccent: '#FFFFFF',
  mango: '#FFB81F',
  onMango: '#1B1035',
  mangoEdge: '#1B1035',
  good: '#0A5C36',
  goodWash: '#D5F5E1',
  warning: '#6E4200',
  warningWash: '#FFEDC2',
  danger: '#A3122B',
  dangerWash: '#FFE0E3',
  /** The second line of a chart, beside `accent`. */
  series: '#B85C00',
  backdrop: '#120A26B3',
};

export type Colors = typeof light;

const dark: Colors = {
  ground: '#130C26',
  surface: '#20163D',
  wash: '#33265C',
  ink: '#F6F2FF',
  muted: '#C0B4E3',
  outline: '#8573BD',
  rule: '#392C63',
  sign: '#2F1573',
  onSign: '#FFFFFF',
  onSignMuted: '#D0C2FA',
  accent: '#C4AEFF',
  onAccent: '#1B1035',
  mango: '#FFB81F',
  onMango: '#1B1035',
  mangoEdge: '#B87A00',
  good: '#7FE3AC',
  goodWash: '#103A28',
  warning: '#FFD27A',
  warningWash: '#43300A',
  danger: '#FFA9B3',
  dangerWash: '#4F1524',
  series: '#FFB81F',
  backdrop: '#05020DCC',
};

export const palettes = { light, dark };
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = 10;
export const OUTLINE = 2;
/** The least size of anything that can be tapped. */
export const TARGET = 48;
/** Headers and fixed buttons grow no further with the person's text size, so that the content keeps its room. */
export const MOST_FRAME_ZOOM = 1.3;

export const fonts = { regular: 'Rubik-Regular', bold: 'Rubik-SemiBold', heavy: 'Rubik-ExtraBold' };
/** The device's own fixed-width font. */
export const CODE_FONT = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

export type SizedStyle = TextStyle & { fontSize: number; lineHeight: number };

const textStyle = (fontFamily: string, fontSize: number, lineHeight: number): SizedStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

/** Figures that refresh must not jitter. Sentences do without, since it also widens their brackets. */
const steady = (style: SizedStyle): SizedStyle => ({ ...style, fontVariant: ['tabular-nums'] });

export const textStyles = StyleSheet.create({
  hero: steady(textStyle(fonts.heavy, 40, 48)),
  figure: steady(textStyle(fonts.heavy, 26, 32)),
  title: textStyle(fonts.heavy, 21, 26),
  heading: textStyle(fonts.heavy, 17, 22),
  strong: steady(textStyle(fonts.bold, 16, 22)),
  body: textStyle(fonts.regular, 16, 22),
  label: textStyle(fonts.bold, 14, 18),
  small: steady(textStyle(fonts.regular, 14, 19)),
  note: textStyle(fonts.regular, 14, 19),
  tiny: steady(textStyle(fonts.bold, 12, 16)),
});

export const TONES = {
  neutral: { text: 'muted', fill: 'wash' },
  info: { text: 'accent', fill: 'wash' },
  good: { text: 'good', fill: 'goodWash' },
  warning: { text: 'warning', fill: 'warningWash' },
  danger: { text: 'danger', fill: 'dangerWash' },
} satisfies Record<string, { text: keyof Colors; fill: keyof Colors }>;

export type Tone = keyof typeof TONES;

export function outlined(colors: Colors): ViewStyle {
  return { borderWidth: OUTLINE, borderColor: colors.outline, borderRadius: RADIUS };
}

/** Only what can be pressed stands on a thick lower edge, and pressing flattens it. */
export function raised(pressed: boolean): ViewStyle {
  return {
    borderBottomWidth: pressed ? OUTLINE : OUTLINE + 3,
    borderTopWidth: pressed ? OUTLINE + 3 : OUTLINE,
  };
}

export const ColorsContext = createContext(light);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Makes a hook for styles that depend on the colours. They are built once per palette. */
export function themedStyles<Styles extends Record<string, TextStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built = new WeakMap<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = built.get(colors) ?? StyleSheet.create(build(colors));
    built.set(colors, styles);
    return styles;
  };
}
