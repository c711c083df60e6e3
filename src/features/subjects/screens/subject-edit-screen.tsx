import { zodResolver } from "@hookform/resolvers/zod";
import { type NavigationAction, StackActions, useNavigation } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { Button } from "../../../components/button";
import { RecordFallback } from "../../../components/fallback-screens";
import { Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { Screen } from "../../../components/screen";
import { UnsavedChangesGuard } from "../../../components/unsaved-changes-guard";
import { useAsyncAction } from "../../../components/use-async-action";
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
  const navigation = useNavigation();
  const { storage } = useServices();
  const units = useSetting("units");
  const [initialSubject] = useState(subject);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toSubjectFormValues(subject),
    resolver: zodResolver(createSubjectFormSchema(units, initialSubject)),
  });

  // Dispatched after a render, by which time the unsaved-changes guard is off.
  const [exitAction, setExitAction] = useState<NavigationAction>();
  useEffect(() => exitAction && navigation.dispatch(exitAction), [exitAction, navigation]);

  const saving = useAsyncAction(async (details: SubjectDetails, nextScreen: NextScreen) => {
    const { id: subjectId } = initialSubject
      ? await storage.subjects.update(
          initialSubject.id,
          pickChangedDetails(initialSubject, details),
        )
      : await storage.subjects.create(details);
    setExitAction(StackActions.popTo(nextScreen, { subjectId }));
  });
  const submitForm = (nextScreen: NextScreen) =>
    handleSubmit((details) => saving.run(details, nextScreen))();
  const isBusy = formState.isSubmitting || exitAction !== undefined;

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
        <SubjectActions
          subject={subject}
          onDeleted={() => setExitAction(StackActions.popToTop())}
        />
      )}
      <UnsavedChangesGuard active={formState.isDirty && !exitAction} />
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
