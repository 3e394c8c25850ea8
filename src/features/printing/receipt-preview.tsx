import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { picturePath } from '@/hotspot/printing/picture';
import { DOTS_PER_MILLIMETRE, ROLLS, type Roll } from '@/hotspot/printing/receipt';
import { dotsAcross, type Strip } from '@/hotspot/printing/receipt-layout';
import { CODE_FONT } from '@/ui/theme';
import { PRINT_COLORS } from '@/ui/theme/print-colors';
import { PreviewFrame } from './preview-frame';
import { letterSize, ROLL_MARGIN, shownText } from './receipt-page';

const MOST_POINTS_PER_MILLIMETRE = 5;

/** `scale` is points on the screen to a dot. */
function StripView({ strip, roll, scale }: { strip: Strip; roll: Roll; scale: number }): ReactNode {
  const height = strip.height * scale;
  if (strip.kind === 'picture') {
    const { picture } = strip;
    return (
      <Svg
        aria-hidden
        width={picture.width * scale}
        height={height}
        viewBox={`0 0 ${picture.width} ${picture.height}`}
      >
        <Path d={picturePath(picture)} fill="none" stroke={PRINT_COLORS.ink} strokeWidth={1.1} />
      </Svg>
    );
  }
  const width = dotsAcross(roll) * scale;
  return (
    <View style={{ width, height }}>
      {strip.words.map((words) => (
        <Text
          key={words.align}
          aria-hidden={/^-+$/.test(words.text)}
          numberOfLines={1}
          allowFontScaling={false}
          style={{
            position: 'absolute',
            width,
            color: PRINT_COLORS.ink,
            fontFamily: strip.drawn ? undefined : CODE_FONT,
            fontWeight: strip.bold ? 'bold' : 'normal',
            fontSize: letterSize(strip) * scale,
            lineHeight: height,
            textAlign: words.align,
          }}
        >
          {shownText(words)}
        </Text>
      ))}
    </View>
  );
}

export const ReceiptPreview = memo(function ReceiptPreview({
  strips,
  roll,
}: {
  strips: readonly Strip[];
  roll: Roll;
}): ReactNode {
  const { paperWidth } = ROLLS[roll];
  return (
    <PreviewFrame>
      {(room) => {
        const scale = Math.min(room / paperWidth, MOST_POINTS_PER_MILLIMETRE);
        const paper = {
          width: paperWidth * scale,
          paddingVertical: ROLL_MARGIN * scale,
          backgroundColor: PRINT_COLORS.paper,
        };
        return (
          <View style={[paper, { alignItems: 'center' }]}>
            {strips.map((strip, index) => (
              <StripView key={index} strip={strip} roll={roll} scale={scale / DOTS_PER_MILLIMETRE} />
            ))}
          </View>
        );
      }}
    </PreviewFrame>
  );
});
