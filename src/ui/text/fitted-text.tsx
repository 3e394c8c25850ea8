import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale, useTextStyle } from '../theme/text-size';
import { Text } from '.';
import { heavyWidth } from './heavy-width';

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
  const needed = Math.max(heavyWidth(text.children), heavyWidth(twin)) * drawn;
  const spacing = (StyleSheet.flatten(style)?.letterSpacing ?? 0) * text.children.length;
  const share = Math.max(Math.min(1, (room - spacing) / needed), SMALLEST / drawn);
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
