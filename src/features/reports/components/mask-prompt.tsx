import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/button";
import { Column, Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { StoredImage } from "../../../components/stored-image";
import { RADII } from "../../../theme/tokens";
import { updatePhoto } from "../../sessions/store/session-store";
import type { UndecidedMaskError } from "../domain/export-context";

interface MaskPromptProps {
  readonly error: UndecidedMaskError;
  /** Called after the user has confirmed that no face shows. */
  onDecided(): void;
  onCancel?(): void;
}

/** Asks for the mask decision that an export is waiting for. */
export function MaskPrompt({ error: { sessionId, photo }, onDecided, onCancel }: MaskPromptProps) {
  const navigation = useNavigation();

  function confirmNoFace() {
    updatePhoto(sessionId, photo.id, (draft) => (draft.maskRects = []));
    onDecided();
  }

  function openMaskTool() {
    navigation.navigate("Editor", { sessionId, photoId: photo.id, tool: "mask" });
  }

  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        <StoredImage path={photo.uri} contentFit="contain" style={styles.photo} />
        <Column fill justify="center">
          <Notice
            kind="warning"
            onDismiss={onCancel}
            message="No face was found. If one shows, cover it."
          />
        </Column>
      </Row>
      <Row gap="sm">
        <Button compact fill variant="secondary" label="No face shows" onPress={confirmNoFace} />
        <Button compact fill label="Place a mask" onPress={openMaskTool} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: 84, minHeight: 104, borderRadius: RADII.field },
});
