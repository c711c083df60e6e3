import { listSideWarnings } from "../../../core/measure/side-warnings";
import { listMissingLandmarks, listSlots } from "../../../core/measure/slots";
import type { PhotoSlot } from "../../../core/measure/types";
import { findSlotPhoto, type Session } from "../../../core/model/session";
import type { Step } from "../../../core/model/step";

type ParamList = ReactNavigation.RootParamList;

export type SessionRoute = {
  [Name in keyof ParamList]: { readonly name: Name; readonly params: ParamList[Name] };
}["Capture" | "Editor" | "Goniometer" | "VideoAnalysis" | "ProtocolRun" | "Results"];

/** One photo or video that a session needs. */
export interface SessionTask {
  /** The id of the photo slot, or of the video step. */
  readonly id: string;
  readonly stepId: string;
  readonly status: "pending" | "skipped" | "done";
  /** The screen on which the task is continued or reviewed. */
  readonly route: SessionRoute;
}

function createPhotoTask(session: Session, step: Step, slot: PhotoSlot): SessionTask {
  const sessionId = session.id;
  const photo = findSlotPhoto(session, slot.id);
  if (!photo) {
    return {
      id: slot.id,
      stepId: step.id,
      status: session.skippedTaskIds.includes(slot.id) ? "skipped" : "pending",
      route: { name: "Capture", params: { sessionId, slotId: slot.id } },
    };
  }
  const isMarked =
    photo.landmarks.length > 0 &&
    listMissingLandmarks(slot, photo.landmarks).length === 0 &&
    listSideWarnings(photo, slot).length === 0;
  return {
    id: slot.id,
    stepId: step.id,
    status: isMarked ? "done" : "pending",
    route: {
      name: step.testType === "goniometer" ? "Goniometer" : "Editor",
      params: { sessionId, photoId: photo.id },
    },
  };
}

function createVideoTask(session: Session, { id }: Step): SessionTask {
  const isDone = session.videos.some(
    ({ stepId, status }) => stepId === id && status === "complete",
  );
  const openStatus = session.skippedTaskIds.includes(id) ? "skipped" : "pending";
  return {
    id,
    stepId: id,
    status: isDone ? "done" : openStatus,
    route: { name: "VideoAnalysis", params: { sessionId: session.id, stepId: id } },
  };
}

/** Lists the tasks of every step, in order. A photo that steps share appears once for each. */
export function listSessionTasks(session: Session): SessionTask[] {
  const sharedSlots = listSlots(session.steps);
  return session.steps.flatMap((step) => {
    if (step.skipped) return [];
    if (step.testType === "video") return createVideoTask(session, step);
    return listSlots([step]).map((slot) =>
      createPhotoTask(session, step, sharedSlots.find(({ id }) => id === slot.id) ?? slot),
    );
  });
}

/**
 * Returns the screen that follows `currentTaskId`: the next pending task, wrapping round to earlier
 * ones, or else the results. A protocol shows its overview before each new step.
 */
export function getNextRoute(session: Session, currentTaskId?: string): SessionRoute {
  const tasks = listSessionTasks(session);
  const currentIndex = tasks.findIndex(({ id }) => id === currentTaskId);
  const nextTask = [...tasks.slice(currentIndex + 1), ...tasks].find(
    ({ id, status }) => status === "pending" && id !== currentTaskId,
  );
  const params = { sessionId: session.id };
  if (!nextTask || session.status === "complete") return { name: "Results", params };
  const startsProtocolStep = session.protocol && nextTask.stepId !== tasks[currentIndex]?.stepId;
  return startsProtocolStep ? { name: "ProtocolRun", params } : nextTask.route;
}

export function getTaskRoute(session: Session, taskId: string): SessionRoute {
  return listSessionTasks(session).find(({ id }) => id === taskId)?.route ?? getNextRoute(session);
}
