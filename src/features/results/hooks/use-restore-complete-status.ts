import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { Session } from "../../../core/model/session";
import { updateSession } from "../../sessions/store/session-store";

/**
 * A saved session becomes a draft while an added or retaken photo lacks landmarks. This completes it
 * again on the return to Results, so that it does not drop out of the subject's history.
 */
export function useRestoreCompleteStatus({ id, status }: Session, canComplete: boolean): void {
  const [wasComplete] = useState(status === "complete");
  const shouldRestore = useIsFocused() && wasComplete && canComplete && status === "draft";
  useEffect(() => {
    if (shouldRestore) updateSession(id, (draft) => (draft.status = "complete"));
  }, [id, shouldRestore]);
}
