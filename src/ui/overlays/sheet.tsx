import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, MostLabelZoom } from '../controls/button';
import { Row, useWideWindow } from '../layout';
import { useSideInset } from '../layout/side-inset';
import { StaleContext, Text } from '../text';
import { MOST_FRAME_ZOOM, outlined, space, themedStyles } from '../theme';
import { useDirection } from '../theme/direction';
import { Overlay } from './overlay';

interface Props {
  title: string;
  /** Without it the sheet stays until its work ends. */
  onClose: (() => void) | undefined;
  /** Buttons, kept in view while the rest scrolls. */
  footer?: ReactNode;
  /** For rows that reach the edges. */
  flush?: boolean;
  children?: ReactNode;
}

/** A dialog under the thumb, or in the middle of a wide window. Render it only while it is open. */
export function Sheet({ title, onClose, footer, flush, children }: Props): ReactNode {
  const { t } = useTranslation();
  const direction = useDirection();
  const styles = useStyles();
  const wide = useWideWindow();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useSideInset();
  const place = wide
    ? { marginTop: insets.top + space.xl, marginBottom: insets.bottom + space.xl }
    : [styles.docked, { marginTop: insets.top + space.xl, paddingBottom: insets.bottom }];
  return (
    <Overlay label={title} onEscape={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, wide && styles.centred, { direction, paddingHorizontal }]}
      >
        <StaleContext value={false}>
          <View accessibilityViewIsModal style={[styles.sheet, place]}>
            <Row style={styles.top}>
              <Text kind="title" maxFontSizeMultiplier={MOST_FRAME_ZOOM} style={styles.title}>
                {title}
              </Text>
              {onClose && <IconButton icon="close" label={t('close')} onPress={onClose} />}
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={!flush && styles.content}>
              {children}
            </ScrollView>
            {footer && <Divider bold />}
            {footer && (
              <Row wrap style={styles.footer}>
                <MostLabelZoom value={MOST_FRAME_ZOOM}>{footer}</MostLabelZoom>
              </Row>
            )}
          </View>
        </StaleContext>
        {/* Last, since a browser gives the focus to whatever comes first. */}
        <Pressable
          aria-hidden
          focusable={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    ...outlined(colors),
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    zIndex: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  docked: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  top: { minHeight: 56, paddingStart: space.lg, paddingEnd: space.xs },
  title: { flex: 1, paddingVertical: space.md },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: { padding: space.lg, paddingTop: space.md },
}));

/** The rows of a `flush` sheet that offers a choice. */
export const useChoiceStyles = themedStyles((colors) => ({
  choice: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  washed: { backgroundColor: colors.wash },
  faded: { opacity: 0.5 },
  words: { flex: 1 },
}));
