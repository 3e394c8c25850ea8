import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { page } from '@/platform/page';
import { textStyles, type SizedStyle } from '.';

const ZoomContext = createContext(1);

/** A phone enlarges text by itself. In a browser the app does it, by the default font size set there. */
export function TextSizeProvider({ children }: { children: ReactNode }): ReactNode {
  // Nothing announces a new font size, so it is read again whenever the window changes.
  useWindowDimensions();
  return <ZoomContext value={page.textZoom()}>{children}</ZoomContext>;
}

/** How much larger than usual text is, for layouts that have to make room. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * useContext(ZoomContext);
}

export function useTextStyle(kind: keyof typeof textStyles, mostZoom?: number | null): SizedStyle {
  const zoom = Math.min(useContext(ZoomContext), mostZoom ?? Infinity);
  const style = textStyles[kind];
  if (zoom === 1) return style;
  return { ...style, fontSize: style.fontSize * zoom, lineHeight: style.lineHeight * zoom };
}
