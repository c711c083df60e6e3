import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";
import { RecordFallback } from "../../../components/fallback-screens";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { useServices } from "../../../core/services";
import { loadSession, useSession } from "../store/session-store";

interface SessionLoaderProps {
  readonly sessionId: string;
  children(session: Session, subject: Subject): ReactNode;
}

/** Opens a session for a screen and renders `children` with its live state. */
export function SessionLoader({ sessionId, children }: SessionLoaderProps) {
  const { storage } = useServices();
  const session = useSession(sessionId);
  const [loaded, setLoaded] = useState<{ subject?: Subject }>();

  useFocusEffect(
    useCallback(() => {
      loadSession(storage, sessionId)
        .then((openSession) => openSession && storage.subjects.get(openSession.subjectId))
        .then(
          (subject) => setLoaded({ subject }),
          () => setLoaded({}),
        );
    }, [storage, sessionId]),
  );

  if (session && loaded?.subject) return children(session, loaded.subject);
  return <RecordFallback isLoading={!loaded} recordName="assessment" />;
}
