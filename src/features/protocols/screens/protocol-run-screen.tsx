import { Button } from "../../../components/button";
import { Column, Row } from "../../../components/layout";
import { ProgressBar } from "../../../components/progress-bar";
import { Screen } from "../../../components/screen";
import { Text } from "../../../components/text";
import { getSessionTitle } from "../../../core/measure/tests/catalog";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { formatCount } from "../../../core/text/numbers";
import { SessionLoader } from "../../sessions/components/session-loader";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { updateSession } from "../../sessions/store/session-store";
import { ProGate } from "../../subscription/components/pro-gate";
import { StepCard } from "../components/step-card";
import { listStepProgress, setStepSkipped, type StepProgress } from "../domain/step-progress";

function ProgressSummary({ steps }: { readonly steps: readonly StepProgress[] }) {
  const doneCount = steps.filter(({ status }) => status === "done").length;
  const skippedCount = steps.filter(({ status }) => status === "skipped").length;
  return (
    <Column gap="sm">
      <Text variant="label">
        {doneCount} of {formatCount(steps.length, "step")} done
        {skippedCount > 0 && `, ${skippedCount} skipped`}
      </Text>
      <ProgressBar label="Protocol progress" progress={(doneCount + skippedCount) / steps.length} />
    </Column>
  );
}

interface ProtocolRunProps {
  readonly session: Session;
  readonly subject: Subject;
}

function ProtocolRun({ session, subject }: ProtocolRunProps) {
  const { openTask, showResults, showTimeline } = useSessionFlow();
  const steps = listStepProgress(session);
  const nextStep = steps.find(({ status }) => status === "pending");
  const nextTask = nextStep?.tasks.find(({ status }) => status === "pending");
  const hasResults = steps.some(({ tasks }) => tasks.some(({ status }) => status === "done"));

  const actionBar =
    nextStep && nextTask ? (
      <>
        <Button
          label={`${nextStep.tasks.some((task) => task.isStarted) ? "Continue" : "Start"} step ${nextStep.number}`}
          onPress={() => openTask(session.id, nextTask.id)}
        />
        <Row gap="sm">
          <Button
            compact
            fill
            variant="text"
            label="Finish later"
            onPress={() => showTimeline(subject.id)}
          />
          {hasResults && (
            <Button
              compact
              fill
              variant="text"
              label="Results so far"
              onPress={() => showResults(session.id)}
            />
          )}
        </Row>
      </>
    ) : (
      <Button label="See results" disabled={!hasResults} onPress={() => showResults(session.id)} />
    );

  return (
    <Screen title={getSessionTitle(session)} subtitle={subject.name} actionBar={actionBar}>
      <ProgressSummary steps={steps} />
      {steps.map((progress) => (
        <StepCard
          key={progress.step.id}
          progress={progress}
          isNext={progress === nextStep}
          onOpenTask={(taskId) => openTask(session.id, taskId)}
          onSkippedChange={(skipped) =>
            updateSession(session.id, (draft) => setStepSkipped(draft, progress.step.id, skipped))
          }
        />
      ))}
    </Screen>
  );
}

export function ProtocolRunScreen({ sessionId }: { readonly sessionId: string }) {
  return (
    <ProGate tool="protocol">
      <SessionLoader sessionId={sessionId}>
        {(session, subject) => <ProtocolRun session={session} subject={subject} />}
      </SessionLoader>
    </ProGate>
  );
}
