import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { usePalette } from "../theme/palette-provider";
import { RADII, SIZES, SPACING } from "../theme/tokens";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

const KINDS = {
  info: { icon: Info, tone: "primary", role: "status" },
  warning: { icon: CircleAlert, tone: "mild", role: "alert" },
  error: { icon: TriangleAlert, tone: "marked", role: "alert" },
} as const;

interface NoticeProps {
  readonly kind?: keyof typeof KINDS;
  /** Without a message, nothing is rendered. */
  readonly message: string | undefined;
  /** Compact buttons, shown under the message. */
  readonly children?: ReactNode;
  onDismiss?(): void;
}

export function Notice({ kind = "info", message, children, onDismiss }: NoticeProps) {
  const palette = usePalette();
  if (!message) return null;
  const { icon: Icon, tone, role } = KINDS[kind];
  return (
    <Row
      role={role}
      gap="sm"
      align="flex-start"
      style={[styles.notice, { backgroundColor: palette[`${tone}Tint`] }]}
    >
      <Icon size={SIZES.icon} color={palette[tone]} />
      <Column fill gap="sm">
        <Text>{message}</Text>
        {children ? (
          <Row gap="sm" wrap>
            {children}
          </Row>
        ) : null}
      </Column>
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={onDismiss} style={styles.dismiss}>
          <X size={SIZES.icon} color={palette.text} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.field },
  dismiss: {
    padding: SPACING.md,
    margin: -SPACING.md,
    marginLeft: -SPACING.sm,
    borderRadius: RADII.field,
  },
});
