import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/button";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { SPACING } from "../../../theme/tokens";
import { useEditorLayout } from "../hooks/use-editor-layout";

interface ActionBarProps {
  readonly status: string;
  readonly isWarning?: boolean;
  /** `BarButton`s. */
  readonly children: ReactNode;
}

/** One line of status over one row of buttons, so its height is the same in every state. */
export function ActionBar({ status, isWarning, children }: ActionBarProps) {
  return (
    <Column gap="xs" style={styles.bar}>
      <Text
        role={isWarning ? "alert" : undefined}
        variant="caption"
        tone={isWarning ? "mild" : "muted"}
        numberOfLines={1}
      >
        {status}
      </Text>
      <Row gap="sm">{children}</Row>
    </Column>
  );
}

export function BarButton(props: ComponentProps<typeof Button>) {
  return <Button fill compact={useEditorLayout().isCompact} variant="secondary" {...props} />;
}

const styles = StyleSheet.create({
  // Takes back part of the padding of `Screen`'s bar, for the photo.
  bar: { marginTop: -SPACING.sm, marginBottom: -SPACING.xs, marginHorizontal: -SPACING.xs },
});
