import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, Text, View, type TextStyle } from 'react-native';
import { COLOURS } from '@/hotspot/colours';
import type { PageContent } from '@/hotspot/login-page/page/content';
import { PAGE_COLOURS } from '@/hotspot/login-page/page/style';
import { outlined, useColors } from '@/ui/theme';
import { inReadingOrder } from '@/ui/translations/reading-order';

const { ground, paper, ink, muted, rule } = PAGE_COLOURS;

/** The login page, drawn from the content that is published, in the device's own font as a browser would. */
export function PagePreview({ content }: { content: PageContent }): ReactNode {
  const { t } = useTranslation('printing');
  const { title, logo, prices, whereToBuy, words, rightToLeft } = content;
  const { deep, bright } = COLOURS[content.colour];
  const frame = outlined(useColors());
  // Laid out by hand, since the page's direction need not be the app's.
  const start = { textAlign: rightToLeft ? 'right' : 'left' } as const;
  const line = (text: string, ...looks: TextStyle[]): ReactNode =>
    text !== '' && <Text style={[styles.text, start, ...looks]}>{inReadingOrder(text)}</Text>;
  return (
    <View role="group" aria-label={t('preview')} style={[frame, styles.page]}>
      <View style={[styles.header, { backgroundColor: deep, borderColor: bright }]}>
        {logo && (
          <View style={styles.logo}>
            <Image
              aria-hidden
              source={{ uri: logo.url }}
              resizeMode="contain"
              style={{ height: 56, width: Math.min(224, 56 * logo.aspect) }}
            />
          </View>
        )}
        {line(title, styles.title)}
      </View>
      <View style={styles.main}>
        <View style={styles.card}>
          {line(words.ask, styles.bold)}
          <View style={styles.box}>{line(words.code, styles.code)}</View>
          <View style={[styles.box, { backgroundColor: bright }]}>
            {line(words.connect, styles.heading, styles.centred)}
          </View>
          {line(words.hasPassword, styles.bold, styles.centred, { color: deep })}
        </View>
        {prices.length > 0 && (
          <View>
            {line(words.prices, styles.heading)}
            <View style={styles.list}>
              {prices.map(({ name, terms, price, colour }, index) => (
                <View
                  key={name}
                  style={[styles.price, index > 0 && styles.ruled, rightToLeft && styles.reversed]}
                >
                  <View style={[styles.mark, { backgroundColor: colour ? COLOURS[colour].bright : rule }]} />
                  <View style={styles.fills}>
                    {line(name, styles.bold)}
                    {line(terms, styles.small)}
                  </View>
                  {line(price, styles.heading, { color: deep, flexShrink: 1 })}
                </View>
              ))}
            </View>
          </View>
        )}
        {whereToBuy !== '' && (
          <View>
            {line(words.whereToBuy, styles.heading)}
            {line(whereToBuy)}
          </View>
        )}
      </View>
    </View>
  );
}

const drawn = { borderWidth: 2, borderColor: ink, borderRadius: 12, backgroundColor: paper };

const styles = StyleSheet.create({
  page: {
    direction: 'ltr',
    overflow: 'hidden',
    backgroundColor: ground,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
  },
  header: {
    alignItems: 'center',
    gap: 10,
    padding: 16,
    paddingTop: 24,
    paddingBottom: 52,
    borderBottomWidth: 6,
  },
  logo: { padding: 8, borderRadius: 14, backgroundColor: paper },
  main: { marginTop: -38, padding: 16, paddingTop: 0, gap: 20 },
  card: { ...drawn, padding: 16, gap: 12 },
  box: { ...drawn, minHeight: 54, justifyContent: 'center' },
  list: { ...drawn, borderWidth: 1, borderColor: rule, marginTop: 8 },
  price: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10, paddingHorizontal: 12 },
  reversed: { flexDirection: 'row-reverse' },
  ruled: { borderTopWidth: 1, borderColor: rule },
  mark: { width: 8, height: 36, borderRadius: 4 },
  fills: { flex: 1 },
  text: { color: ink, fontSize: 16 },
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
  title: { color: paper, fontSize: 28, fontWeight: '800', textAlign: 'center' },
  heading: { fontSize: 19, fontWeight: '800' },
  code: { color: muted, fontSize: 20, textAlign: 'center' },
  small: { color: muted, fontSize: 14 },
});
