import { StackActions, useNavigation } from "@react-navigation/native";
import type { Mode } from "../../../core/model/primitives";
import type { Session } from "../../../core/model/session";
import { useServices } from "../../../core/services";
import { canUseTool } from "../../subscription/store/entitlement";
import { createSession, type SessionPlan } from "../domain/create-session";
import { getNextRoute, getTaskRoute, type SessionRoute } from "../domain/session-tasks";
import { addSession, closeSessions, getSession, loadSession } from "../store/session-store";

/** Navigation through an assessment. Its screens replace each other, so Back leaves it as a draft. */
export function useSessionFlow() {
  const navigation = useNavigation();
  const { storage } = useServices();

  function replaceScreen({ name, params }: SessionRoute): void {
    // The user may have left during an import, and another screen would then be replaced.
    if (!navigation.isFocused()) return;
    // popTo returns to an overview that is already open, and otherwise replaces this screen too.
    const isOverview = name === "Results" || name === "ProtocolRun";
    navigation.dispatch(StackActions[isOverview ? "popTo" : "replace"](name, params));
  }

  function pushScreen({ name, params }: SessionRoute): void {
    navigation.dispatch(StackActions.push(name, params));
  }

  function navigate(
    sessionId: string,
    selectRoute: (session: Session) => SessionRoute,
    show = replaceScreen,
  ) {
    const session = getSession(sessionId);
    if (session) show(selectRoute(session));
  }

  return {
    /** Creates a draft and opens its first screen, on top of the subject's page. */
    startSession(subjectId: string, plan: SessionPlan, mode: Mode): void {
      const session = createSession(subjectId, plan, mode);
      addSession(storage, session);
      if (navigation.getState()?.type === "stack") navigation.dispatch(StackActions.popToTop());
      navigation.dispatch(StackActions.push("SubjectDetail", { subjectId }));
      pushScreen(getNextRoute(session));
    },

    /** Opens a draft where it was left. A saved or locked session opens on its results. */
    async openSession(sessionId: string): Promise<void> {
      const session = await loadSession(storage, sessionId);
      const canContinue = session && canUseTool(session.testType);
      pushScreen(canContinue ? getNextRoute(session) : { name: "Results", params: { sessionId } });
    },

    /** Replaces this screen with the one that follows the task `currentTaskId`. */
    continueSession: (sessionId: string, currentTaskId?: string) =>
      navigate(sessionId, (session) => getNextRoute(session, currentTaskId)),

    /** Replaces this screen with that of the task: its camera, editor or video analysis. */
    switchToTask: (sessionId: string, taskId: string) =>
      navigate(sessionId, (session) => getTaskRoute(session, taskId)),

    /** Opens the screen of the task on top of this one. */
    openTask: (sessionId: string, taskId: string) =>
      navigate(sessionId, (session) => getTaskRoute(session, taskId), pushScreen),

    retakePhoto: (sessionId: string, slotId: string) =>
      replaceScreen({ name: "Capture", params: { sessionId, slotId } }),

    showResults: (sessionId: string) => replaceScreen({ name: "Results", params: { sessionId } }),

    showTimeline: (subjectId: string) =>
      navigation.dispatch(StackActions.popTo("SubjectDetail", { subjectId })),

    async deleteSession(session: Pick<Session, "id" | "subjectId">): Promise<void> {
      await storage.sessions.remove(session);
      closeSessions(({ id }) => id === session.id);
    },
  };
}
