import { useNavigation } from "@react-navigation/native";
import ScanFace from "lucide-react-native/icons/scan-face";
import SeparatorVertical from "lucide-react-native/icons/separator-vertical";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { RecordFallback } from "../../../components/fallback-screens";
import { IconButton } from "../../../components/icon-button";
import { LAYOUT, Row } from "../../../components/layout";
import { Screen } from "../../../components/screen";
import { StudioTheme } from "../../../components/studio-theme";
import { TESTS } from "../../../core/measure/tests/catalog";
import type { Photo } from "../../../core/model/photo";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { SPACING } from "../../../theme/tokens";
import { useIsWide } from "../../../theme/use-is-wide";
import { useFaceDetection } from "../../placement/hooks/use-face-detection";
import { SessionLoader } from "../../sessions/components/session-loader";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { ProGate } from "../../subscription/components/pro-gate";
import { AngleCanvas } from "../components/angle-canvas";
import { AnglePanel } from "../components/angle-panel";
import { useGoniometer } from "../hooks/use-goniometer";

interface GoniometerProps {
  readonly session: Session;
  readonly subject: Subject;
  readonly photo: Photo;
}

function Goniometer({ session, subject, photo }: GoniometerProps) {
  const sessionId = session.id;
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { retakePhoto, showResults } = useSessionFlow();
  const control = useGoniometer(session, photo);
  useFaceDetection(sessionId, photo);

  // On iOS, a drag from the left edge would otherwise close the screen.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const openTool = (tool: "plumb" | "mask") =>
    navigation.navigate("Editor", { sessionId, photoId: photo.id, tool });

  const headerActions = (
    <>
      <IconButton
        icon={SeparatorVertical}
        label="Adjust plumb line"
        onPress={() => openTool("plumb")}
      />
      <IconButton icon={ScanFace} label="Adjust face mask" onPress={() => openTool("mask")} />
    </>
  );
  const actionBar = (
    <Row gap="sm">
      {photo.landmarks.length === 0 ? (
        <Button
          fill
          variant="secondary"
          label="Change photo"
          onPress={() => retakePhoto(sessionId, photo.slotId)}
        />
      ) : (
        <Button
          fill
          variant="secondary"
          label="Keep as survey"
          disabled={!control.canFinish}
          onPress={() => navigation.navigate("SurveyEdit", { sessionId })}
        />
      )}
      <Button
        fill
        label="Results"
        disabled={!control.canFinish}
        onPress={() => showResults(sessionId)}
      />
    </Row>
  );

  return (
    <Screen
      wide
      scrollable={false}
      title={TESTS.goniometer.name}
      subtitle={subject.name}
      headerActions={headerActions}
      actionBar={actionBar}
    >
      <View style={[LAYOUT.fill, isWide && styles.wideLayout]}>
        <AngleCanvas photo={photo} control={control} />
        <View style={[styles.panel, isWide && styles.widePanel]}>
          <AnglePanel
            photo={photo}
            control={control}
            onReferenceChosen={() => photo.rollSource === "unchecked" && openTool("plumb")}
          />
        </View>
      </View>
    </Screen>
  );
}

interface GoniometerScreenProps {
  readonly sessionId: string;
  readonly photoId: string;
}

export function GoniometerScreen({ sessionId, photoId }: GoniometerScreenProps) {
  return (
    <ProGate tool="goniometer">
      <StudioTheme>
        <SessionLoader sessionId={sessionId}>
          {(session, subject) => {
            const photo = session.photos.find(({ id }) => id === photoId);
            if (!photo || session.testType !== "goniometer") {
              return <RecordFallback isLoading={false} recordName="photo" />;
            }
            return <Goniometer session={session} subject={subject} photo={photo} />;
          }}
        </SessionLoader>
      </StudioTheme>
    </ProGate>
  );
}

const styles = StyleSheet.create({
  wideLayout: { flexDirection: "row" },
  panel: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  widePanel: { width: 360 },
});
