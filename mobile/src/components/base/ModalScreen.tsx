import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen } from './Screen';

/** A full-screen modal with a header. It is open for as long as it is mounted. */
export function ModalScreen({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}) {
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window with its own insets. */}
      <SafeAreaProvider>
        <Screen title={title} onBack={onClose}>
          {children}
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
