import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { ROLLS, type ReceiptLine, type Roll } from '@/hotspot/printing/receipt';
import { CODE_FONT } from '@/ui/theme';
import { PRINT_COLORS } from '@/ui/theme/print-colors';
import { inReadingOrder, runsRightToLeft } from '@/ui/translations/reading-order';
import { PreviewFrame } from './preview-frame';
import { QrCode } from './qr-code';

/** In millimetres. */
const LETTER_SIZE = 2.4;
const QR_SIZE = 31;
const MOST_POINTS_PER_MILLIMETRE = 5;

export function ReceiptPreview({ lines, roll }: { lines: readonly ReceiptLine[]; roll: Roll }): ReactNode {
  const { columns, width, paperWidth } = ROLLS[roll];
  const draw = (line: ReceiptLine, index: number, scale: number): ReactNode => {
    if (line.kind === 'qr') return <QrCode key={index} text={line.text} size={QR_SIZE * scale} />;
    const {
      text,
      bold,
      scale: times,
    } = line.kind === 'text' ? line : { text: '-'.repeat(columns), bold: false, scale: 1 };
    const fontSize = LETTER_SIZE * times * scale;
    return (
      <Text
        key={index}
        aria-hidden={line.kind === 'rule'}
        allowFontScaling={false}
        style={{
          width: width * scale,
          color: PRINT_COLORS.ink,
          fontFamily: runsRightToLeft(text) ? undefined : CODE_FONT,
          fontWeight: bold ? 'bold' : 'normal',
          fontSize,
          lineHeight: fontSize * 1.4,
          textAlign: 'center',
        }}
      >
        {inReadingOrder(text)}
      </Text>
    );
  };
  return (
    <PreviewFrame>
      {(room) => {
        const scale = Math.min(room / paperWidth, MOST_POINTS_PER_MILLIMETRE);
        const paper = {
          width: paperWidth * scale,
          paddingVertical: 4 * scale,
          backgroundColor: PRINT_COLORS.paper,
        };
        return (
          <View style={[paper, { alignItems: 'center' }]}>
            {lines.map((line, index) => draw(line, index, scale))}
          </View>
        );
      }}
    </PreviewFrame>
  );
}
