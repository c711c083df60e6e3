import { useNavigation } from "@react-navigation/native";
import Columns2 from "lucide-react-native/icons/columns-2";
import FileSearch from "lucide-react-native/icons/file-search";
import Table from "lucide-react-native/icons/table";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { Button } from "../../../components/button";
import { ListCard } from "../../../components/card";
import { ConfirmDialog } from "../../../components/confirm-dialog";
import { ListRow } from "../../../components/list-row";
import type { Session } from "../../../core/model/session";
import { TEST_ICONS } from "../../sessions/components/test-icons";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";

interface SessionLinksProps {
  readonly session: Session;
  /** The last comparable session, if there is one. */
  readonly previousSessionId?: string;
}

export function SessionLinks({ session, previousSessionId }: SessionLinksProps) {
  const { id: sessionId, subjectId } = session;
  const navigation = useNavigation();
  const { deleteSession, showTimeline } = useSessionFlow();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndShowTimeline() {
    await deleteSession(session);
    showTimeline(subjectId);
  }

  return (
    <>
      <ListCard>
        {session.protocol && (
          <ListRow
            icon={TEST_ICONS.protocol}
            title="Protocol steps"
            subtitle="Continue, or include a skipped step"
            onPress={() => navigation.navigate("ProtocolRun", { sessionId })}
          />
        )}
        <ListRow
          icon={FileSearch}
          title="Preview report"
          subtitle="See the pages before you export them"
          onPress={() => navigation.navigate("ReportPreview", { sessionId })}
        />
        {session.status === "complete" && previousSessionId !== undefined && (
          <ListRow
            icon={Columns2}
            title="Compare"
            subtitle="Beside the previous assessment"
            onPress={() =>
              navigation.navigate("Comparison", {
                subjectId,
                beforeId: previousSessionId,
                afterId: sessionId,
              })
            }
          />
        )}
        <ListRow
          icon={Table}
          title="Export data (CSV)"
          subtitle="Measures and points, for a spreadsheet"
          onPress={() => navigation.navigate("DataExport", { subjectId, sessionId })}
        />
      </ListCard>
      <Button
        variant="danger"
        icon={Trash}
        label="Delete assessment"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this assessment?"
          message="Its photos, videos and measures are deleted from this device. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={deleteAndShowTimeline}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
