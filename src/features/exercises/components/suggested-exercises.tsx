import FileText from "lucide-react-native/icons/file-text";
import { useMemo, useState } from "react";
import { ListCard } from "../../../components/card";
import { ChoiceRow } from "../../../components/list-row";
import { Notice } from "../../../components/notice";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { updateSession } from "../../sessions/store/session-store";
import { suggestExercises } from "../domain/suggestions";
import { ExerciseListEditor } from "./exercise-list-editor";
import { KeepRoutineButton } from "./keep-routine-button";
import { WarningSignsButton } from "./warning-signs-button";

const DOCTOR_ADVICE =
  "See a doctor about this bend test. A photo cannot show whether the spine is curved, and exercises are no substitute for an examination.";

interface SuggestedExercisesProps {
  readonly session: Session;
  readonly subject: Subject;
}

/** The exercises for a session's findings, which can be changed, kept and added to the PDF. */
export function SuggestedExercises({ session, subject }: SuggestedExercisesProps) {
  const { needsDoctor, reasons } = useMemo(
    () => suggestExercises(session, subject),
    [session, subject],
  );
  const [editedIds, setEditedIds] = useState<string[]>();
  const hasHandout = session.handoutExerciseIds.length > 0;
  const exerciseIds = hasHandout ? session.handoutExerciseIds : (editedIds ?? [...reasons.keys()]);

  function changeList(nextIds: string[], isInHandout: boolean) {
    setEditedIds(nextIds);
    if (!isInHandout && !hasHandout) return;
    updateSession(session.id, (draft) => {
      draft.handoutExerciseIds = isInHandout ? nextIds : [];
    });
  }

  if (session.testType === "golden_ratio") return null;
  const doctorNotice = needsDoctor && <Notice kind="warning" message={DOCTOR_ADVICE} />;
  // A handout from before the bend test was flagged stays visible, so that it can be removed.
  if (needsDoctor && !hasHandout) return <Section title="Next step">{doctorNotice}</Section>;

  return (
    <Section
      title={reasons.size > 0 ? "Suggested exercises" : "Exercises"}
      action={exerciseIds.length > 0 && <WarningSignsButton compact />}
    >
      {doctorNotice}
      {reasons.size === 0 && exerciseIds.length === 0 && (
        <Text tone="muted">Aplomb suggests none for these results. You can choose your own.</Text>
      )}
      <ExerciseListEditor
        exerciseIds={exerciseIds}
        reasons={reasons}
        onChange={(nextIds) => changeList(nextIds, hasHandout)}
      />
      {exerciseIds.length > 0 && (
        <>
          <ListCard>
            <ChoiceRow
              role="switch"
              icon={FileText}
              title="Add to the PDF"
              subtitle="A handout with pictures and steps"
              checked={hasHandout}
              onPress={() => changeList(exerciseIds, !hasHandout)}
            />
          </ListCard>
          <KeepRoutineButton subject={subject} exerciseIds={exerciseIds} />
        </>
      )}
    </Section>
  );
}
