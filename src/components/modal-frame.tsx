import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import Modal from "react-native-modal";

export interface ModalFrameProps {
  readonly label: string;
  onDismiss(): void;
  readonly children: ReactNode;
}

/** Shows `children` at the bottom of the window, over a backdrop, for as long as it is mounted. */
export function ModalFrame({ label, onDismiss, children }: ModalFrameProps) {
  return (
    <Modal
      isVisible
      aria-label={label}
      backdropOpacity={0.55}
      useNativeDriver
      statusBarTranslucent
      style={styles.modal}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  content: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
});
