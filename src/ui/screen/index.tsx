import { router, useIsFocused } from 'expo-router';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, MostLabelZoom } from '../controls/button';
import { usePage } from '../hooks/use-page';
import { usePullToRefresh } from '../hooks/use-pull-to-refresh';
import { Column, Row, useWideWindow } from '../layout';
import { Text } from '../text';
import { MOST_FRAME_ZOOM, OUTLINE, space, themedStyles } from '../theme';
import { ScreenFrame } from './screen-frame';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A count, between the title and the buttons. */
  note?: string;
  /** Replaces the Back button; null for none. */
  leading?: ReactNode;
  /** Header buttons, each with `onSign`. */
  actions?: ReactNode;
  /** Notices that stay in view above the content. */
  banner?: ReactNode;
  /** The main action, under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** The content brings its own list, and reaches the edges. */
  list?: boolean;
  /** Uses a wide window's whole width, where a form would keep to a column. */
  wide?: boolean;
  /** A tab bar below keeps clear of the home bar. */
  inTabs?: boolean;
  /** Adds the Refresh button, and a pull unless the content brings its own list. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen(props: ScreenProps): ReactNode {
  const { title, subtitle, leading, actions, banner, footer, list, wide, inTabs, onRefresh, children } =
    props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wideWindow = useWideWindow();
  const focused = useIsFocused();
  const refreshControl = usePullToRefresh(onRefresh);
  usePage(focused, title, subtitle);
  const measure = [styles.measure, (wide || list) && styles.wide];
  // With a mouse, a short form's button belongs under the form rather than at the foot of the window.
  const buttonFollows = wideWindow && !wide && !list;
  // A wide window has its tabs at the side.
  const aboveHomeBar = (!inTabs || wideWindow) && { paddingBottom: insets.bottom };
  const hasBar = Boolean(footer) && !buttonFollows;
  return (
    <ScreenFrame inView={focused}>
      <View role="banner" style={[styles.sign, { paddingTop: insets.top }]}>
        <Row style={[measure, wideWindow && styles.wide, styles.header]}>
          {leading === undefined ? (
            <IconButton onSign icon="arrow-left" label={t('back')} onPress={goBack} />
          ) : (
            leading
          )}
          <View style={[styles.titles, leading === null && styles.firstTitles]}>
            <Text
              kind="title"
              color="onSign"
              numberOfLines={2}
              maxFontSizeMultiplier={MOST_FRAME_ZOOM}
              style={styles.title}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                kind="small"
                color="onSignMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={MOST_FRAME_ZOOM}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {props.note ? (
            <Text kind="label" color="onSign" maxFontSizeMultiplier={MOST_FRAME_ZOOM}>
              {props.note}
            </Text>
          ) : null}
          {onRefresh && (
            <IconButton onSign icon="refresh" label={t('refresh')} onPress={() => void onRefresh()} />
          )}
          {actions}
        </Row>
      </View>
      <View role="main" style={[styles.body, !hasBar && aboveHomeBar]}>
        {banner ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.banners}
            contentContainerStyle={[measure, styles.banner]}
          >
            {banner}
          </ScrollView>
        ) : null}
        {list ? (
          <View style={[measure, styles.body]}>{children}</View>
        ) : (
          <ScrollView
            ref={props.scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={buttonFollows && styles.ownHeight}
            contentContainerStyle={styles.scrolled}
          >
            <Column style={[measure, styles.content]}>{children}</Column>
          </ScrollView>
        )}
        {footer ? (
          <View style={buttonFollows ? [measure, styles.ruled] : [styles.footer, styles.ruled, aboveHomeBar]}>
            <View style={measure}>
              <Row wrap style={[styles.footerRow, wideWindow && !buttonFollows && styles.atTheEnd]}>
                <MostLabelZoom value={MOST_FRAME_ZOOM}>{footer}</MostLabelZoom>
              </Row>
            </View>
          </View>
        ) : null}
      </View>
    </ScreenFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  measure: { width: '100%', maxWidth: 640, alignSelf: 'center' },
  wide: { maxWidth: 1160 },
  sign: { backgroundColor: colors.sign, borderBottomWidth: 4, borderColor: colors.mango },
  header: { minHeight: 56, gap: 0, paddingHorizontal: space.xs },
  titles: { flex: 1, padding: space.xs },
  // A text with a limit on its lines is cut at its box, and Arabic has dots below that.
  title: { paddingBottom: 6, marginBottom: -6 },
  firstTitles: { paddingStart: space.md },
  body: { flex: 1 },
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  banner: { padding: space.md, paddingBottom: 0, gap: space.sm },
  scrolled: { flexGrow: 1 },
  content: { padding: space.md, paddingBottom: space.xl },
  ownHeight: { flexGrow: 0 },
  footer: { backgroundColor: colors.surface },
  ruled: { borderTopWidth: OUTLINE, borderColor: colors.rule },
  atTheEnd: { minWidth: 440, maxWidth: 720, alignSelf: 'flex-end' },
  footerRow: { paddingHorizontal: space.md, paddingVertical: space.sm },
}));
