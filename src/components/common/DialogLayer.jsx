import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Shows its content above every screen and sheet. On iOS a Modal is a view controller, which
 * cannot be presented while the contact picker is closing, and blocks the picker while it closes
 * itself. A window overlay has neither conflict.
 */
export function DialogLayer({ onRequestClose, children }) {
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
