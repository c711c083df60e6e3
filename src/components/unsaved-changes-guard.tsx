import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { ConfirmDialog } from "./confirm-dialog";

/** While `active`, asks before the screen is closed. Deactivate it while the form submits. */
export function UnsavedChangesGuard({ active }: { readonly active: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        title="Discard your changes?"
        message="What you entered here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
    )
  );
}
