import { ActivityIndicator, StyleSheet } from "react-native";
import { Button } from "../../../components/button";
import { LAYOUT, Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { Text } from "../../../components/text";
import { usePalette } from "../../../theme/palette-provider";
import { RADII, SPACING } from "../../../theme/tokens";
import type { Placement } from "../hooks/use-placement";

/** The progress of automatic placement, and afterwards anything that the user should know. */
export function PlacementStatus({ placement }: { readonly placement: Placement }) {
  const { primary, primaryTint } = usePalette();
  const { isRunning, notice, actions } = placement;

  if (isRunning) {
    return (
      <Row role="status" gap="sm" style={[styles.progress, { backgroundColor: primaryTint }]}>
        <ActivityIndicator aria-hidden color={primary} />
        <Text style={LAYOUT.fill}>Placing the points…</Text>
        <Button label="Cancel" variant="text" compact onPress={placement.cancelPlacement} />
      </Row>
    );
  }
  if (!notice) return null;

  const needsDecision = notice.otherViewpoint !== undefined;
  const buttons = actions.map((action, index) => (
    <Button
      key={action.label}
      {...action}
      variant={needsDecision && index === 0 ? "primary" : "secondary"}
      compact
    />
  ));
  return (
    <Notice
      kind={notice.kind}
      message={notice.message}
      onDismiss={needsDecision ? undefined : placement.dismissNotice}
    >
      {buttons.length > 0 && buttons}
    </Notice>
  );
}

const styles = StyleSheet.create({
  progress: { paddingLeft: SPACING.md, borderRadius: RADII.field },
});
