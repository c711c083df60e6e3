import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { Button } from "../../../components/button";
import { ConfirmDialog } from "../../../components/confirm-dialog";
import { Notice } from "../../../components/notice";
import { Section } from "../../../components/section";
import { showToast } from "../../../components/toast";
import { useAsyncAction } from "../../../components/use-async-action";
import type { Subject } from "../../../core/model/subject";
import { useServices } from "../../../core/services";
import { closeSessions } from "../../sessions/store/session-store";

interface SubjectActionsProps {
  readonly subject: Subject;
  onDeleted(): void;
}

export function SubjectActions({ subject, onDeleted }: SubjectActionsProps) {
  const { storage } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  const archiving = useAsyncAction(async () => {
    const { archived } = await storage.subjects.update(subject.id, { archived: !subject.archived });
    showToast(
      archived ? "Archived. Their assessments are kept." : "Back among your active people.",
    );
  });

  async function deleteSubject() {
    await storage.subjects.remove(subject.id);
    closeSessions((session) => session.subjectId === subject.id);
    onDeleted();
  }

  return (
    <Section title="Archive or delete">
      <Button
        variant="secondary"
        icon={subject.archived ? ArchiveRestore : Archive}
        label={subject.archived ? "Unarchive person" : "Archive person"}
        onPress={archiving.run}
      />
      <Notice kind="error" message={archiving.errorMessage} />
      <Button
        variant="danger"
        icon={Trash}
        label="Delete person"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${subject.name}?`}
          message="All of their assessments, photos and videos are deleted from this device. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={deleteSubject}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
