import { Modal, Pressable, StyleSheet } from 'react-native';

/** iOS rotates the whole screen when a modal does not support the current orientation. */
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A transparent layer above the whole app. `label` is the spoken name. */
export function OverlayModal({ visible = true, label, onClose, children }) {
  return (
    <Modal
      transparent
      visible={visible}
      aria-label={label}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Fills its parent to catch taps outside a modal's card, which needs a higher zIndex. */
export function ModalBackdrop({ onPress }) {
  return (
    <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onPress} />
  );
}
