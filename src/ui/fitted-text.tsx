import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useFontScale, useTextStyle } from './text-size';

/** In the heavy face, as a share of the font size. */
const LETTER_WIDTH = { digit: 0.68, narrow: 0.3, wide: 0.95, other: 0.66 };

function letterWidth(letter: string): number {
  if (/\d/.test(letter)) return LETTER_WIDTH.digit;
  if (/[\s.,:'il]/.test(letter)) return LETTER_WIDTH.narrow;
  return /[mwMW@%]/.test(letter) ? LETTER_WIDTH.wide : LETTER_WIDTH.other;
}

const widthOf = (text: string): number => [...text].reduce((sum, letter) => sum + letterWidth(letter), 0);

interface Props extends ComponentProps<typeof Text> {
  kind: 'hero' | 'figure';
  /** A text beside it, with as much room, whose size it shares. */
  twin?: string;
  children: string;
}

/** Below this it wraps after all. */
const SMALLEST = 14;

/** An amount or a code, drawn smaller where it would otherwise break in two and be misread. */
export function FittedText({ style, twin = '', ...text }: Props): ReactNode {
  const [room, setRoom] = useState(Infinity);
  const { fontSize, lineHeight } = useTextStyle(text.kind);
  const drawn = useTextStyle(text.kind, 1).fontSize * useFontScale();
  const needed = Math.max(widthOf(text.children), widthOf(twin)) * drawn;
  const share = Math.max(Math.min(1, room / needed), SMALLEST / drawn);
  const fitted = share < 1 && { fontSize: fontSize * share, lineHeight: lineHeight * share };
  return (
    <View
      style={{ alignSelf: 'stretch' }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      <Text {...text} style={[style, fitted]} />
    </View>
  );
}
