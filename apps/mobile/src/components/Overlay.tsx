import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { styles } from './Overlay.styles';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Keeps focus inside, clears the keyboard, and closes on Android's back button or Escape. */
export function Overlay({ label, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
