import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Button } from "../../../components/button";
import { RecordFallback } from "../../../components/fallback-screens";
import { Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { Screen } from "../../../components/screen";
import { UnsavedChangesGuard } from "../../../components/unsaved-changes-guard";
import { useAsyncAction } from "../../../components/use-async-action";
import { useExitAfterRender } from "../../../components/use-exit-after-render";
import type { Subject } from "../../../core/model/subject";
import { useServices } from "../../../core/services";
import type { SubjectDetails } from "../../../core/storage/subject-repository";
import { useSetting } from "../../settings/store/settings-store";
import { SubjectActions } from "../components/subject-actions";
import { SubjectFields } from "../components/subject-fields";
import {
  createSubjectFormSchema,
  pickChangedDetails,
  toSubjectFormValues,
} from "../domain/subject-form";
import { useSubject } from "../hooks/use-subject";

type NextScreen = "SubjectDetail" | "NewSession";

function SubjectForm({ subject }: { readonly subject?: Subject }) {
  const { isExiting, exitScreen } = useExitAfterRender();
  const { storage } = useServices();
  const units = useSetting("units");
  const [initialSubject] = useState(subject);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toSubjectFormValues(subject),
    resolver: zodResolver(createSubjectFormSchema(units, initialSubject)),
  });

  const saving = useAsyncAction(async (details: SubjectDetails, nextScreen: NextScreen) => {
    const { id: subjectId } = initialSubject
      ? await storage.subjects.update(
          initialSubject.id,
          pickChangedDetails(initialSubject, details),
        )
      : await storage.subjects.create(details);
    exitScreen(StackActions.popTo(nextScreen, { subjectId }));
  });
  const submitForm = (nextScreen: NextScreen) =>
    handleSubmit((details) => saving.run(details, nextScreen))();
  const isBusy = formState.isSubmitting || isExiting;

  const actionBar = (
    <>
      <Notice kind="error" message={saving.errorMessage} />
      <Row gap="sm" wrap>
        <Button
          fill
          variant={subject ? "primary" : "secondary"}
          label="Save"
          disabled={isBusy}
          onPress={() => submitForm("SubjectDetail")}
        />
        {!subject && (
          <Button
            fill
            icon={Camera}
            label="Save and assess"
            disabled={isBusy}
            onPress={() => submitForm("NewSession")}
          />
        )}
      </Row>
    </>
  );
  return (
    <Screen title={subject ? "Edit person" : "New person"} actionBar={actionBar}>
      <SubjectFields control={control} units={units} isNew={!subject} />
      {subject && (
        <SubjectActions subject={subject} onDeleted={() => exitScreen(StackActions.popToTop())} />
      )}
      <UnsavedChangesGuard active={formState.isDirty && !isExiting} />
    </Screen>
  );
}

function ExistingSubjectForm({ subjectId }: { readonly subjectId: string }) {
  const { status, data } = useSubject(subjectId);
  // The form stays mounted after it deletes the subject, so that it can leave the screen.
  const [subject, setSubject] = useState(data);
  if (data && data !== subject) setSubject(data);
  if (!subject) return <RecordFallback isLoading={status === "loading"} recordName="person" />;
  return <SubjectForm subject={subject} />;
}

export function SubjectEditScreen({ subjectId }: { readonly subjectId?: string }) {
  return subjectId ? <ExistingSubjectForm subjectId={subjectId} /> : <SubjectForm />;
}
