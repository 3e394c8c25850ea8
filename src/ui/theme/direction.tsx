import { createContext, useContext, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

type Way = 'ltr' | 'rtl';

const DirectionContext = createContext<Way>('ltr');

export function useDirection(): Way {
  return useContext(DirectionContext);
}

/** Lays its content out one way, whichever way the phone itself runs, and with no restart. */
export function Direction({ value, style, ...rest }: ViewProps & { value: Way }): ReactNode {
  return (
    <DirectionContext value={value}>
      {/* Phones follow the style. The web build resolves start and end from `dir`. */}
      <View {...rest} {...{ dir: value }} style={[style, { direction: value }]} />
    </DirectionContext>
  );
}
