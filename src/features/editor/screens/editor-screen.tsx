import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { RecordFallback } from "../../../components/fallback-screens";
import { StudioTheme } from "../../../components/studio-theme";
import { findSlot } from "../../../core/measure/slots";
import { SessionLoader } from "../../sessions/components/session-loader";
import { ProGate } from "../../subscription/components/pro-gate";
import { PhotoEditor } from "../components/photo-editor";

const SINGLE_TOOL_IDS = ["plumb", "ruler", "mask"] as const;

interface EditorScreenProps {
  readonly sessionId: string;
  readonly photoId: string;
  /** Opens only this tool, and goes back when it is done. */
  readonly tool?: (typeof SINGLE_TOOL_IDS)[number];
}

export function EditorScreen({ sessionId, photoId, tool }: EditorScreenProps) {
  const navigation = useNavigation();
  const singleToolId = SINGLE_TOOL_IDS.find((id) => id === tool);

  // On iOS, dragging a point to the right must not start the back swipe.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <StudioTheme>
      <SessionLoader sessionId={sessionId}>
        {(session, subject) => {
          const photo = session.photos.find(({ id }) => id === photoId);
          const slot = photo && findSlot(session.steps, photo.slotId);
          if (!photo || !slot) return <RecordFallback isLoading={false} recordName="photo" />;
          // The undo history holds coordinates of one file in one view, so either change resets it.
          const editor = (
            <PhotoEditor
              key={`${slot.id} ${photo.uri}`}
              session={session}
              subject={subject}
              photo={photo}
              slot={slot}
              singleToolId={singleToolId}
            />
          );
          // Past results stay exportable after Pro lapses, and an export may need a mask first.
          return singleToolId === "mask" ? (
            editor
          ) : (
            <ProGate tool={session.testType}>{editor}</ProGate>
          );
        }}
      </SessionLoader>
    </StudioTheme>
  );
}
