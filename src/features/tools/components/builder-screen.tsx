import { StackActions } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useEffect, useState } from "react";
import { type FieldValues, FormProvider, type UseFormReturn } from "react-hook-form";
import { Button } from "../../../components/button";
import { ConfirmDialog } from "../../../components/confirm-dialog";
import { IconButton } from "../../../components/icon-button";
import { Notice } from "../../../components/notice";
import { Screen } from "../../../components/screen";
import { showToast } from "../../../components/toast";
import { UnsavedChangesGuard } from "../../../components/unsaved-changes-guard";
import { useAsyncAction } from "../../../components/use-async-action";
import { useExitAfterRender } from "../../../components/use-exit-after-render";

interface StoredRecordActions {
  readonly deletionMessage: string;
  onDuplicate(): void;
  onDelete(): Promise<unknown>;
}

interface BuilderScreenProps<Values extends FieldValues, Output> {
  readonly recordName: "survey" | "protocol";
  readonly form: UseFormReturn<Values, unknown, Output>;
  onSave(output: Output): Promise<unknown>;
  /** Absent for a record that has not been saved yet. */
  readonly actions?: StoredRecordActions;
  /** The fields, which reach `form` through `useFormContext`. */
  readonly children: ReactNode;
}

/** The frame of the survey and protocol builders: saving, duplicating, deleting and leaving. */
export function BuilderScreen<Values extends FieldValues, Output>(
  props: BuilderScreenProps<Values, Output>,
) {
  const { recordName, form, onSave, actions, children } = props;
  const { isDirty, isSubmitted, errors } = form.formState;
  const { isExiting, exitScreen } = useExitAfterRender();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  // react-hook-form revalidates only the edited field, but these forms have cross-field rules.
  useEffect(() => {
    if (!isSubmitted) return;
    return form.watch(() => void form.trigger()).unsubscribe;
  }, [form, isSubmitted]);

  async function commitAndExit(commit: Promise<unknown>, message: string) {
    await commit;
    showToast(message);
    exitScreen(StackActions.pop());
  }
  const saving = useAsyncAction((output: Output) =>
    commitAndExit(onSave(output), `The ${recordName} is saved`),
  );

  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;
  const actionBar = (
    <>
      <Notice
        kind="error"
        message={hasFieldErrors ? "Not saved yet. Check the marked fields." : saving.errorMessage}
      />
      <Button
        label={`Save ${recordName}`}
        loading={saving.isRunning || isExiting}
        onPress={form.handleSubmit((output) => saving.run(output))}
      />
    </>
  );
  const headerActions = actions && (
    <>
      <IconButton icon={Copy} label={`Duplicate ${recordName}`} onPress={actions.onDuplicate} />
      <IconButton
        icon={Trash}
        label={`Delete ${recordName}`}
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </>
  );

  return (
    <Screen
      title={`${actions ? "Edit" : "New"} ${recordName}`}
      headerActions={headerActions}
      actionBar={actionBar}
    >
      <FormProvider {...form}>{children}</FormProvider>
      {actions && isConfirmingDeletion && (
        <ConfirmDialog
          title={`Delete this ${recordName}?`}
          message={actions.deletionMessage}
          confirmLabel="Delete"
          onConfirm={() => commitAndExit(actions.onDelete(), `The ${recordName} is deleted`)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <UnsavedChangesGuard active={isDirty && !isExiting} />
    </Screen>
  );
}
