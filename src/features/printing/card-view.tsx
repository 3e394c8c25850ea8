import type { ReactNode } from 'react';
import { Image, Text, View, type TextStyle, type ViewStyle } from 'react-native';
import { FRAME, type Box, type Shape, type TextLook } from '@/hotspot/printing/shapes';
import { CODE_FONT } from '@/ui/theme';
import { PRINT_COLORS } from '@/ui/theme/print-colors';
import { inReadingOrder } from '@/ui/translations/reading-order';
import { QrCode } from './qr-code';

/** The device's own fonts, as on the printed page. */
const FACES: Record<TextLook['face'], TextStyle> = {
  plain: { color: PRINT_COLORS.ink },
  faint: { color: PRINT_COLORS.faint },
  bold: { color: PRINT_COLORS.ink, fontWeight: 'bold' },
  code: { color: PRINT_COLORS.ink, fontWeight: 'bold', fontFamily: CODE_FONT },
};

/** `scale` is points on the screen to a millimetre of paper. */
export function placedAt(
  { x, y, width, height }: Box,
  scale: number,
): Pick<ViewStyle, 'position'> & Record<'left' | 'top' | 'width' | 'height', number> {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

interface Props {
  shapes: readonly Shape[];
  scale: number;
  /** Without it, a grey block marks the logo's place. */
  logoUrl: string | undefined;
}

export function CardView({ shapes, scale, logoUrl }: Props): ReactNode {
  return shapes.map((shape, index) => {
    const place = placedAt(shape, scale);
    switch (shape.kind) {
      case 'frame': {
        const frame = { borderWidth: FRAME.line * scale, borderRadius: FRAME.radius * scale };
        return <View key={index} style={[place, frame, { borderColor: PRINT_COLORS.ink }]} />;
      }
      case 'band':
        return <View key={index} style={[place, { backgroundColor: shape.colour }]} />;
      case 'logo':
        if (!logoUrl) return <View key={index} style={[place, { backgroundColor: PRINT_COLORS.cutLine }]} />;
        return <Image key={index} source={{ uri: logoUrl }} resizeMode="contain" style={place} />;
      case 'qr':
        return (
          <View key={index} style={place}>
            <QrCode text={shape.text} size={place.width} />
          </View>
        );
      case 'text': {
        const look = { fontSize: shape.size * scale, lineHeight: place.height, textAlign: shape.align };
        return (
          <Text
            key={index}
            numberOfLines={1}
            allowFontScaling={false}
            style={[place, FACES[shape.face], look]}
          >
            {shape.face === 'code' ? shape.text : inReadingOrder(shape.text)}
          </Text>
        );
      }
    }
  });
}
