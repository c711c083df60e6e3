import type { ComponentProps, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "../../../components/button";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { SPACING } from "../../../theme/tokens";
import { useEditorLayout } from "../hooks/use-editor-layout";

interface PanelTextProps {
  readonly isError?: boolean;
  readonly children: string;
}

export function PanelText({ isError, children }: PanelTextProps) {
  const { isCompact } = useEditorLayout();
  return (
    <Text
      role={isError ? "alert" : undefined}
      variant={isCompact ? "caption" : "body"}
      tone={isError ? "marked" : "text"}
    >
      {children}
    </Text>
  );
}

interface ToolPanelProps {
  readonly message: string;
  /** Replaces `message`. */
  readonly errorMessage?: string;
  /** Compact buttons. They wrap on a wide screen and scroll sideways on a narrow one. */
  readonly children?: ReactNode;
}

export function ToolPanel({ message, errorMessage, children }: ToolPanelProps) {
  const { isWide } = useEditorLayout();
  return (
    <Column gap={isWide ? "md" : "xs"} justify="space-between" style={styles.panel}>
      <PanelText isError={errorMessage !== undefined}>{errorMessage ?? message}</PanelText>
      {isWide ? (
        <Row gap="sm" wrap>
          {children}
        </Row>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.buttons}
        >
          {children}
        </ScrollView>
      )}
    </Column>
  );
}

type PanelButtonProps = Pick<
  ComponentProps<typeof Button>,
  "label" | "icon" | "variant" | "disabled" | "loading" | "accessibleName" | "onPress"
>;

export function PanelButton(props: PanelButtonProps) {
  return <Button compact variant="secondary" {...props} />;
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.md },
  buttons: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
