import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { COLOURS } from '@/hotspot/colours';
import type { VoucherWords } from '@/hotspot/printing/voucher-words';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { FittedText } from '@/ui/text/fitted-text';
import { OUTLINE, outlined, RADIUS, space, themedStyles, useColors } from '@/ui/theme';
import { PRINT_COLORS } from '@/ui/theme/print-colors';
import { QrCode } from '../printing/qr-code';

const NOTCH = 24;

interface Props {
  words: VoucherWords;
  logo: string | undefined;
}

/** What the customer sees across the counter. Without a `link` it has no QR code. */
export function Ticket({ words, logo }: Props): ReactNode {
  const { t } = useTranslation('sell');
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { title, login, plan, terms, price, where, link, colour, network, ownLine } = words;
  const qrSize = Math.round(Math.max(160, Math.min(280, width - 120, height - 530)));
  return (
    <View style={styles.ticket}>
      <Column gap="xs" style={[styles.stub, colour && { backgroundColor: COLOURS[colour].bright }]}>
        <Row>
          {logo && <Image aria-hidden source={{ uri: logo }} resizeMode="contain" style={styles.logo} />}
          <Text kind="label" color="onMango" style={styles.shrinks}>
            {title}
          </Text>
        </Row>
        <Row wrap style={styles.offer}>
          <Text kind="figure" color="onMango" style={styles.shrinks}>
            {plan}
          </Text>
          <Text kind="figure" color="onMango">
            {price}
          </Text>
        </Row>
        {terms.length > 0 && (
          <Text kind="small" color="onMango">
            {terms.join(' · ')}
          </Text>
        )}
      </Column>
      <View style={styles.body}>
        <Perforation />
        <Column gap="sm" style={styles.login}>
          {login.map(({ label, value }) => (
            <View key={label} style={styles.line}>
              <Text kind="label" color="muted" centered>
                {label}
              </Text>
              <FittedText kind="hero" centered selectable style={styles.code}>
                {value}
              </FittedText>
            </View>
          ))}
          {link && (
            <View style={styles.qr}>
              <QrCode text={link} size={qrSize} />
            </View>
          )}
          <View>
            <Text kind="label" centered>
              {t(link ? 'ticket.scan' : 'ticket.type')}
            </Text>
            {[network, where, ownLine].filter(Boolean).map((note) => (
              <Text key={note} kind="small" color={note === network ? 'ink' : 'muted'} centered>
                {note}
              </Text>
            ))}
          </View>
        </Column>
      </View>
    </View>
  );
}

/** The tear line, with a bite out of each edge. */
function Perforation(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.perforation}>
      <Svg width="100%" height={OUTLINE}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.onMango}
          strokeWidth={OUTLINE}
          strokeDasharray="7 6"
        />
      </Svg>
      <View style={[styles.bite, styles.firstBite]}>
        <View style={[styles.hole, styles.firstHole]} />
      </View>
      <View style={[styles.bite, styles.lastBite]}>
        <View style={styles.hole} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ticket: {
    ...outlined(colors),
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    backgroundColor: colors.surface,
  },
  stub: {
    paddingHorizontal: space.lg + space.xs,
    paddingTop: space.md,
    paddingBottom: space.lg,
    backgroundColor: colors.mango,
    borderTopStartRadius: RADIUS - OUTLINE,
    borderTopEndRadius: RADIUS - OUTLINE,
  },
  logo: { width: 32, height: 32, borderRadius: 6, backgroundColor: PRINT_COLORS.paper },
  shrinks: { flexShrink: 1 },
  offer: { justifyContent: 'space-between', rowGap: 0 },
  body: { paddingBottom: space.md },
  perforation: { height: OUTLINE, marginTop: -OUTLINE },
  bite: {
    position: 'absolute',
    top: (OUTLINE - NOTCH) / 2,
    width: NOTCH / 2,
    height: NOTCH,
    overflow: 'hidden',
  },
  firstBite: { start: -OUTLINE },
  lastBite: { end: -OUTLINE },
  hole: {
    ...outlined(colors),
    width: NOTCH,
    height: NOTCH,
    borderRadius: NOTCH,
    backgroundColor: colors.ground,
  },
  firstHole: { marginStart: -NOTCH / 2 },
  login: { alignItems: 'center', paddingHorizontal: space.sm, paddingTop: space.md },
  line: { alignSelf: 'stretch', paddingHorizontal: space.sm },
  code: { letterSpacing: 1, writingDirection: 'ltr' },
  qr: { borderRadius: RADIUS, overflow: 'hidden' },
}));
