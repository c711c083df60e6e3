import { Modal } from "react-native";
import { Column } from "./layout";
import type { ModalFrameProps } from "./modal-frame";

const BACKDROP_STYLE = { position: "absolute", inset: 0, background: "rgb(0 0 0 / 55%)" } as const;

// react-native-modal uses BackHandler, which logs errors in a browser.
export function ModalFrame({ label, onDismiss, children }: ModalFrameProps) {
  return (
    <Modal visible transparent aria-label={label} onRequestClose={onDismiss}>
      <Column fill justify="flex-end">
        <div style={BACKDROP_STYLE} onClick={onDismiss} />
        {children}
      </Column>
    </Modal>
  );
}
