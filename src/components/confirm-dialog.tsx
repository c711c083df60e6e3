import { Button } from "./button";
import { Dialog } from "./dialog";
import { Notice } from "./notice";
import { Text } from "./text";
import { useAsyncAction } from "./use-async-action";

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  /** The dialog closes when this succeeds, and shows the error when it fails. */
  onConfirm(): unknown;
  onClose(): void;
}

/** Asks before a destructive action. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel = "Cancel", onConfirm, onClose } = props;
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  const actions = (
    <>
      <Button
        variant="danger"
        label={confirmLabel}
        loading={confirmation.isRunning}
        onPress={confirmation.run}
      />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onClose={onClose}>
      <Text>{message}</Text>
      <Notice kind="error" message={confirmation.errorMessage} />
    </Dialog>
  );
}
