import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { Rubik_800ExtraBold } from '@expo-google-fonts/rubik/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { page } from '@/platform/page';
import type { Settings } from '@/storage/tables/settings';
import { ColorsContext, fonts, palettes } from '.';
import { TextSizeProvider } from './text-size';

const FONT_FILES = {
  [fonts.regular]: Rubik_400Regular,
  [fonts.bold]: Rubik_600SemiBold,
  [fonts.heavy]: Rubik_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

function paperTheme(scheme: keyof typeof palettes): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = palettes[scheme];
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.ground,
      surface: colors.surface,
      surfaceVariant: colors.wash,
      onSurface: colors.ink,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.rule,
      error: colors.danger,
    },
  };
}

/** Shows nothing until the fonts are in, so that no text is measured in the wrong one. */
export function ThemeProvider({
  choice,
  children,
}: {
  choice: Settings['theme'];
  children: ReactNode;
}): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const theme = useMemo(() => paperTheme(scheme), [scheme]);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  useEffect(() => page.listenToKeys(), []);
  return (
    <ColorsContext value={palettes[scheme]}>
      <PaperProvider theme={theme}>
        <StatusBar style="light" />
        <TextSizeProvider>{(fontsLoaded || fontError) && children}</TextSizeProvider>
      </PaperProvider>
    </ColorsContext>
  );
}
