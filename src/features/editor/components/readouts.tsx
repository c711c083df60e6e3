import { StyleSheet } from "react-native";
import { ListCard } from "../../../components/card";
import { Column, LAYOUT, Row } from "../../../components/layout";
import { ListRow } from "../../../components/list-row";
import { Text } from "../../../components/text";
import { SIZES, SPACING } from "../../../theme/tokens";
import type { Readout } from "../tools/types";
import { CanvasLabel } from "./canvas-label";

/** More lines than this would cover the feet. */
const MAX_OVERLAY_COUNT = 2;

interface ReadoutsProps {
  readonly readouts: readonly Readout[];
}

/** The values that depend on the point `activeKey`, at the bottom of the photo. */
export function ReadoutOverlay({
  readouts,
  activeKey,
}: ReadoutsProps & { readonly activeKey?: string }) {
  const activeReadouts = readouts
    .filter(({ pointKeys }) => !pointKeys || pointKeys.some((key) => key === activeKey))
    .slice(0, MAX_OVERLAY_COUNT);
  if (activeReadouts.length === 0) return null;
  return (
    <Column align="center" justify="flex-end" style={[LAYOUT.overlay, styles.overlay]}>
      <CanvasLabel role="group" aria-label="Live values">
        {activeReadouts.map(({ name, value }, index) => (
          <Row key={index} gap="sm" justify="space-between">
            <Text variant="caption" numberOfLines={1} style={LAYOUT.shrink}>
              {name}
            </Text>
            <Text variant="label">{value}</Text>
          </Row>
        ))}
      </CanvasLabel>
    </Column>
  );
}

export function ReadoutList({ readouts }: ReadoutsProps) {
  if (readouts.length === 0) return null;
  return (
    <Column role="group" aria-label="Live values">
      <ListCard>
        {readouts.map(({ name, value, detail }, index) => (
          <ListRow
            key={index}
            title={name}
            subtitle={detail}
            trailing={<Text variant="heading">{value}</Text>}
          />
        ))}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: SIZES.touchTarget + SPACING.sm, paddingBottom: 2 },
});
