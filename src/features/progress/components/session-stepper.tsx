import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet } from "react-native";
import { IconButton } from "../../../components/icon-button";
import { Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { RADII, SIZES } from "../../../theme/tokens";
import { formatMeasurement, formatTaggedDate } from "../domain/change-text";
import type { Series } from "../domain/history";
import type { MeasuredSession } from "../domain/measurements";

interface SessionStepperProps {
  readonly seriesList: readonly Series[];
  /** From oldest to newest. */
  readonly sessions: readonly MeasuredSession[];
  readonly selectedSession: MeasuredSession;
  onSelectSession(sessionId: string): void;
  onOpenSession(sessionId: string): void;
}

/** Reads out and opens one session of a chart. It reaches points too dense to tap, by any input. */
export function SessionStepper(props: SessionStepperProps) {
  const { seriesList, sessions, selectedSession, onSelectSession, onOpenSession } = props;
  const selectedIndex = sessions.indexOf(selectedSession);
  const earlierSession = sessions[selectedIndex - 1];
  const laterSession = sessions[selectedIndex + 1];
  const date = formatTaggedDate(selectedSession);
  const values = seriesList.flatMap(({ label, measurements }) =>
    measurements
      .filter(({ session }) => session === selectedSession)
      .map((measurement) => `${label}: ${formatMeasurement(measurement)}`),
  );

  return (
    <Row gap="sm" align="flex-start">
      <IconButton
        icon={ChevronLeft}
        label="Earlier point"
        disabled={!earlierSession}
        onPress={() => earlierSession && onSelectSession(earlierSession.id)}
      />
      <Touchable
        aria-label={[`Open ${date}`, ...values].join(". ")}
        aria-live="polite"
        onPress={() => onOpenSession(selectedSession.id)}
        style={styles.readout}
      >
        <Text variant="label" tone="primary" centered>
          Open {date}
        </Text>
        <Text variant="caption" tone="muted" centered>
          {values.join("\n")}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label="Later point"
        disabled={!laterSession}
        onPress={() => laterSession && onSelectSession(laterSession.id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  readout: {
    flex: 1,
    justifyContent: "center",
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.field,
  },
});
