import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormat } from '@/ui/format/use-format';
import { StaleContext, Text } from '@/ui/text';
import { themedStyles, useColors } from '@/ui/theme';
import { useFontScale } from '@/ui/theme/text-size';

const WIDTH = 128;
const HEIGHT = 90;
const BLOCKS = 20;
const SWEEP_DEGREES = 220;
const OUTER = 63;
const INNER = 46;
const STRAINED_PERCENT = 90;

function point(radius: number, block: number): string {
  const angle = ((block / BLOCKS - 0.5) * SWEEP_DEGREES * Math.PI) / 180;
  return `${(WIDTH / 2 + radius * Math.sin(angle)).toFixed(1)} ${(WIDTH / 2 - radius * Math.cos(angle)).toFixed(1)}`;
}

const BLOCK_SHAPES = Array.from({ length: BLOCKS }, (_, block) => {
  const [from, to] = [block + 0.11, block + 0.89];
  return `M${point(OUTER, from)}L${point(OUTER, to)}L${point(INNER, to)}L${point(INNER, from)}Z`;
});

interface Props {
  label: string;
  /** Null until there is one. */
  reading: { percent: number; note: string } | null;
}

/** A dial of painted blocks, which turns red when little is left. */
export function Gauge({ label, reading }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const format = useFormat();
  const { percent = 0, note = ' ' } = reading ?? {};
  const figure = reading ? format.percent(percent) : '–';
  const stale = useContext(StaleContext);
  const zoom = Math.min(useFontScale(), 1.8);
  const lit = Math.ceil((Math.min(percent, 100) / 100) * BLOCKS);
  const paint = stale ? 'muted' : percent >= STRAINED_PERCENT ? 'danger' : 'accent';
  return (
    <View
      accessible
      role="meter"
      aria-hidden={!reading}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      aria-valuetext={`${figure}, ${note}`}
      style={styles.gauge}
    >
      <View style={styles.dial}>
        <Svg width={WIDTH * zoom} height={HEIGHT * zoom} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={BLOCK_SHAPES.join('')} fill={colors.wash} />
          {lit > 0 && <Path d={BLOCK_SHAPES.slice(0, lit).join('')} fill={colors[paint]} />}
        </Svg>
        <View style={styles.reading}>
          <Text kind="figure">{figure}</Text>
          <Text kind="label">{label}</Text>
        </View>
      </View>
      <Text kind="small" color="muted" centered>
        {note}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  gauge: { alignItems: 'center', gap: 2 },
  dial: { alignItems: 'center' },
  reading: { position: 'absolute', bottom: 2, alignItems: 'center' },
}));
