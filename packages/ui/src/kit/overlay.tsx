import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { useAnnouncement } from './use-announcement';

interface OverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Covers the window, from any position in the component tree. */
export function ModalOverlay({ title, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The default on an iPhone is portrait only.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Covers its parent view, without presenting a view controller. */
export function InlineOverlay({ title, onClose, children }: OverlayProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(title);
  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={styles.inline}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ inline: { position: 'absolute', inset: 0, zIndex: 1 } });
