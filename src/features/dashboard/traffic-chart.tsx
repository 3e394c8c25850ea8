import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { LineChart } from 'react-native-wagmi-charts';
import { peakRate, scaleTop, type TrafficSample } from '@/hotspot/monitor/traffic';
import { useFormat } from '@/ui/format/use-format';
import { Column, Grid, Row, useWideWindow } from '@/ui/layout';
import { StaleContext, Text } from '@/ui/text';
import { themedStyles, useColors } from '@/ui/theme';

const LINES = [
  { id: 'receive', color: 'accent', dashes: undefined },
  { id: 'transmit', color: 'series', dashes: '7 5' },
] as const;

const SCALE_STEPS = [1, 0.5, 0];
const STROKE = 3;
/** Room for half a scale label above the top line and below the bottom one. */
const GUTTER = 8;
/** The library keeps this much of a chart's height for labels of its own, which are not used here. */
const RESERVED_HEIGHT = 40;

export function TrafficChart({ samples }: { samples: readonly TrafficSample[] }): ReactNode {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const colors = useColors();
  const styles = useStyles();
  const stale = useContext(StaleContext);
  const height = useWideWindow() ? 264 : 132;
  const [width, setWidth] = useState(0);
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last) return null;

  const top = scaleTop(samples);
  const drawn = samples.length > 1 ? samples : [first, first];
  const data = Object.fromEntries(
    LINES.map(({ id }) => [id, drawn.map((sample) => ({ timestamp: sample.at, value: sample[id] }))]),
  );
  const summary = t('traffic.summary', {
    count: samples.length,
    receive: format.bitRate(last.receive),
    transmit: format.bitRate(last.transmit),
    peak: format.bitRate(peakRate(samples)),
  });
  return (
    <Column gap="sm">
      <Grid cellWidth={130}>
        {LINES.map(({ id, color, dashes }) => (
          <View key={id} accessible>
            <Row>
              <Svg width={31} height={STROKE}>
                <Line
                  x2={31}
                  y1={STROKE / 2}
                  y2={STROKE / 2}
                  stroke={colors[stale ? 'muted' : color]}
                  strokeWidth={STROKE}
                  strokeDasharray={dashes}
                />
              </Svg>
              <Text kind="label" color="muted">
                {t(`traffic.${id}`)}
              </Text>
            </Row>
            <Text kind="title" role={undefined}>
              {format.bitRate(last[id])}
            </Text>
          </View>
        ))}
      </Grid>
      <Row accessible role="img" aria-label={summary} style={styles.frame}>
        <View style={[styles.scale, { height }]}>
          {SCALE_STEPS.map((step) => (
            <Text key={step} kind="tiny" color="muted" maxFontSizeMultiplier={1.3}>
              {format.bitRate(top * step)}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          <View
            style={[styles.canvas, { height }]}
            // Behind another screen a browser measures nothing, which must not take the chart apart.
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
          >
            <View style={[StyleSheet.absoluteFill, styles.rules]}>
              {SCALE_STEPS.map((step) => (
                <View key={step} style={styles.rule} />
              ))}
            </View>
            {width > 0 && (
              <LineChart.Provider data={data} yRange={{ min: 0, max: top }}>
                {LINES.map(({ id, color, dashes }) => (
                  <LineChart
                    absolute
                    key={id}
                    id={id}
                    width={width}
                    height={height + RESERVED_HEIGHT}
                    yGutter={GUTTER}
                  >
                    <LineChart.Path
                      color={colors[stale ? 'muted' : color]}
                      width={STROKE}
                      showInactivePath={false}
                      animationDuration={0}
                      pathProps={{ isTransitionEnabled: false, strokeDasharray: dashes }}
                    />
                  </LineChart>
                ))}
              </LineChart.Provider>
            )}
          </View>
          <Row wrap style={styles.times}>
            {[first, last].map(({ at }, end) => (
              <Text key={end} kind="tiny" color="muted" maxFontSizeMultiplier={1.3}>
                {format.phoneTime(at, 'time')}
              </Text>
            ))}
          </Row>
        </View>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  // Time runs from left to right in every language.
  frame: { direction: 'ltr', alignItems: 'flex-start' },
  scale: { justifyContent: 'space-between', alignItems: 'flex-end' },
  plot: { flex: 1 },
  canvas: { overflow: 'hidden', pointerEvents: 'none' },
  rules: { justifyContent: 'space-between', paddingVertical: GUTTER },
  rule: { height: 1, backgroundColor: colors.rule },
  times: { justifyContent: 'space-between' },
}));
