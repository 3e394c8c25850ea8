import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useColors, type Colors } from '../theme';
import { useDirection } from '../theme/direction';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color?: keyof Colors;
  size?: number;
}

/**
 * Decoration only: the control around it carries the name. The theme has loaded the font, which the
 * library's own component would look for again for every icon of every row.
 */
export const Icon = memo(function Icon({ name, color = 'ink', size = 24 }: Props): ReactNode {
  const colors = useColors();
  const mirrored = useDirection() === 'rtl' && /-(left|right)$/.test(name);
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colors[color] }, mirrored && styles.mirrored]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontWeight: 'normal', fontStyle: 'normal' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
