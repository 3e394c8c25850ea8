import { useContext, useSyncExternalStore, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { systemDialog } from '@/platform/system-dialog';
import { CoveredContext } from './covered';

interface Props {
  label: string;
  /** For Android's Back, the Escape key and VoiceOver's scrub. */
  onEscape: (() => void) | undefined;
  children: ReactNode;
}

/** Fills the window, above the screen and above overlays that were opened earlier. */
export function Overlay(props: Props): ReactNode {
  return Platform.OS === 'ios' ? <OverWindow {...props} /> : <InModal {...props} />;
}

function InModal({ label, onEscape, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      visible={!useContext(CoveredContext)}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onEscape?.()}
    >
      {children}
    </Modal>
  );
}

/** iOS refuses a Modal while another is shown or closing, and then takes no more touches. It has no such rule for views. */
function OverWindow({ label, onEscape, children }: Props): ReactNode {
  const covered = useContext(CoveredContext);
  const hidden = useSyncExternalStore(systemDialog.subscribe, systemDialog.isOpen) || covered;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!hidden}>
      <View
        aria-label={label}
        collapsable={false}
        onAccessibilityEscape={onEscape}
        // Touches must not reach the row or the list that opened it.
        onStartShouldSetResponder={() => true}
        style={[StyleSheet.absoluteFill, hidden && { display: 'none' }]}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
