import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";
import { formatFlag } from "../core/measure/format";
import type { Flag } from "../core/model/primitives";
import { usePalette } from "../theme/palette-provider";
import { RADII, SPACING } from "../theme/tokens";
import { LAYOUT, Row } from "./layout";
import { Text } from "./text";

interface PillProps {
  readonly label: string;
  readonly tone?: Flag | "primary";
  readonly icon?: LucideIcon;
}

export function Pill({ label, tone = "primary", icon: Icon }: PillProps) {
  const palette = usePalette();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: palette[`${tone}Tint`] }]}>
      {Icon && <Icon size={14} strokeWidth={2.5} color={palette[tone]} />}
      <Text variant="label" tone={tone} style={LAYOUT.shrink}>
        {label}
      </Text>
    </Row>
  );
}

const FLAG_ICONS = { normal: Check, mild: CircleAlert, marked: TriangleAlert };

interface FlagPillProps {
  readonly flag?: Flag;
  readonly estimated: boolean;
}

/** A flag as colour, icon and word. */
export function FlagPill({ flag, estimated }: FlagPillProps) {
  const icon = estimated ? CircleDashed : flag && FLAG_ICONS[flag];
  return <Pill label={formatFlag({ flag, estimated })} tone={flag} icon={icon} />;
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
