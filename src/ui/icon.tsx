import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors, type Colors } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color?: keyof Colors;
  size?: number;
}

const MIRRORED = { transform: [{ scaleX: -1 }] };

/** Decoration only: the control around it carries the name. */
export function Icon({ name, color = 'ink', size = 24 }: Props): ReactNode {
  const colors = useColors();
  const { i18n } = useTranslation();
  const mirrored = /-(left|right)$/.test(name) && i18n.dir() === 'rtl';
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={mirrored && MIRRORED}
    />
  );
}
