import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { CoveredContext } from './covered';
import { Row, useWideWindow } from './layout';
import { StaleContext, Text } from './text';
import { outlined, space, themedStyles } from './theme';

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
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const wide = useWideWindow();
  const insets = useSafeAreaInsets();
  const covered = useContext(CoveredContext);
  const margins = { marginTop: insets.top + space.xl, marginBottom: insets.bottom + space.sm };
  return (
    <Modal
      transparent
      visible={!covered}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, wide && styles.centred, { direction: i18n.dir() }]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <StaleContext value={false}>
          <View accessibilityViewIsModal style={[styles.sheet, margins]}>
            <Row style={styles.top}>
              <Text kind="title" style={styles.title}>
                {title}
              </Text>
              {onClose && <IconButton icon="close" label={t('close')} onPress={onClose} />}
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={!flush && styles.content}>
              {children}
            </ScrollView>
            {footer && (
              <Row wrap style={styles.footer}>
                {footer}
              </Row>
            )}
          </View>
        </StaleContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.sm,
    backgroundColor: colors.backdrop,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    ...outlined(colors),
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  top: { minHeight: 56, paddingStart: space.lg, paddingEnd: space.xs },
  title: { flex: 1, paddingVertical: space.md },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: { padding: space.lg, paddingTop: space.sm },
}));
