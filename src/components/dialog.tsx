import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../theme/palette-provider";
import { RADII, SPACING } from "../theme/tokens";
import { IconButton } from "./icon-button";
import { Column, LAYOUT, Row } from "./layout";
import { ModalFrame } from "./modal-frame";
import { Text } from "./text";

interface DialogProps {
  readonly title: string;
  onClose(): void;
  /** Buttons, pinned under the content. */
  readonly actions?: ReactNode;
  /** Pass false when the content is its own list. */
  readonly scrollable?: boolean;
  readonly children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. iOS shows only one at a time. */
export function Dialog({ title, onClose, actions, scrollable = true, children }: DialogProps) {
  const { card } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <ModalFrame label={title} onDismiss={onClose}>
      <Column
        gap="md"
        style={[styles.sheet, { backgroundColor: card, paddingBottom: bottom + SPACING.lg }]}
      >
        <Row gap="md">
          <Text role="heading" variant="title" style={[LAYOUT.fill, styles.title]}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </Row>
        {scrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {actions ? <Column gap="sm">{actions}</Column> : null}
      </Column>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 560,
    maxHeight: "88%",
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  title: { fontSize: 20, lineHeight: 26 },
  content: { gap: SPACING.md, padding: 2 },
});
