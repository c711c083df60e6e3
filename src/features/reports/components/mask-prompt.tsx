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

  return (
    <Row gap="sm" align="stretch">
      <StoredImage path={photo.uri} contentFit="contain" style={styles.photo} />
      <Column fill>
        <Notice
          kind="warning"
          onDismiss={onCancel}
          message="No face was found in this photo. If one shows, cover it before exporting."
        >
          <Button
            compact
            label="Place a mask"
            onPress={() =>
              navigation.navigate("Editor", { sessionId, photoId: photo.id, tool: "mask" })
            }
          />
          <Button compact variant="secondary" label="No face shows" onPress={confirmNoFace} />
        </Notice>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { width: 96, borderRadius: RADII.field } });
