import { findSlot } from "../../../core/measure/slots";
import { findSlotPhoto, type Session } from "../../../core/model/session";
import type { Step } from "../../../core/model/step";
import { listSessionTasks, type SessionTask } from "../../sessions/domain/session-tasks";

export interface TaskProgress extends SessionTask {
  readonly title: string;
  /** True once the task has its photo or video. */
  readonly isStarted: boolean;
  /** The 1-based numbers of the other steps that use the same photo. */
  readonly sharingStepNumbers: readonly number[];
}

export interface StepProgress {
  readonly step: Step;
  /** 1-based. */
  readonly number: number;
  readonly status: SessionTask["status"];
  readonly tasks: readonly TaskProgress[];
  /** False when skipping would hide a photo or video that no other step uses. */
  readonly canSkip: boolean;
}

function getStepStatus(tasks: readonly SessionTask[]): SessionTask["status"] {
  if (tasks.some(({ status }) => status === "pending")) return "pending";
  return tasks.some(({ status }) => status === "done") ? "done" : "skipped";
}

export function listStepProgress(session: Session): StepProgress[] {
  const allTasks = listSessionTasks(session);
  const getStepNumber = (stepId: string) => session.steps.findIndex(({ id }) => id === stepId) + 1;

  const describeTask = (task: SessionTask): TaskProgress => ({
    ...task,
    title: findSlot(session.steps, task.id)?.title ?? "Video from the side",
    isStarted:
      findSlotPhoto(session, task.id) !== undefined ||
      session.videos.some(({ stepId }) => stepId === task.id),
    sharingStepNumbers: allTasks
      .filter(({ id, stepId }) => id === task.id && stepId !== task.stepId)
      .map(({ stepId }) => getStepNumber(stepId)),
  });

  return session.steps.map((step, index) => {
    const tasks = allTasks.filter(({ stepId }) => stepId === step.id).map(describeTask);
    return {
      step,
      number: index + 1,
      status: getStepStatus(tasks),
      tasks,
      canSkip: tasks.every((task) => !task.isStarted || task.sharingStepNumbers.length > 0),
    };
  });
}

/** Mutates the immer draft `session`. */
export function setStepSkipped(session: Session, stepId: string, skipped: boolean): void {
  const step = session.steps.find(({ id }) => id === stepId);
  if (step) step.skipped = skipped;
}
