import { NavigationContext } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../theme/palette-provider";
import { SIZES, SPACING } from "../theme/tokens";
import { IconButton } from "./icon-button";
import { Column, LAYOUT, Row } from "./layout";
import { Text } from "./text";

export interface ScreenProps {
  /** Without a title, there is no header. */
  readonly title?: string;
  readonly subtitle?: string;
  /** A tab has a large title, no back button, and the tab bar beneath it. */
  readonly isTab?: boolean;
  readonly headerActions?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  readonly actionBar?: ReactNode;
  /** Pass false when the content fills the screen or is its own list (see `CONTENT_STYLE`). */
  readonly scrollable?: boolean;
  /** Lets the content use the width of a tablet. */
  readonly wide?: boolean;
  readonly children: ReactNode;
}

function Header({ title, subtitle, isTab, headerActions }: ScreenProps) {
  const navigation = useContext(NavigationContext);
  return (
    <Row gap="md" style={isTab ? styles.tabHeader : styles.header}>
      {!isTab && navigation && (
        <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      )}
      <Column fill>
        <Text
          role="heading"
          aria-level={1}
          variant={isTab ? "title" : "heading"}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap="sm">{headerActions}</Row>
    </Row>
  );
}

export function Screen(props: ScreenProps) {
  const { title, isTab, actionBar, scrollable = true, wide, children } = props;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const bottomInset = { paddingBottom: isTab ? 0 : insets.bottom };
  const widthStyle = [styles.centered, wide && styles.wide];
  const pageStyle = {
    backgroundColor: palette.page,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const barStyle = { backgroundColor: palette.card, borderColor: palette.border };

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[LAYOUT.fill, pageStyle]}>
      {title ? (
        <View style={widthStyle}>
          <Header {...props} />
        </View>
      ) : null}
      <View style={[LAYOUT.fill, !actionBar && bottomInset]}>
        {scrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[CONTENT_STYLE, widthStyle, styles.sections]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {actionBar ? (
        <View style={[styles.actionBar, barStyle, bottomInset]}>
          <Column gap="sm" style={[widthStyle, styles.actions]}>
            {actionBar}
          </Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  centered: { width: "100%", maxWidth: SIZES.contentMaxWidth, alignSelf: "center" },
  wide: { maxWidth: SIZES.wideContentMaxWidth },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  tabHeader: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xxl },
  sections: { gap: SPACING.lg + SPACING.xs },
  actionBar: { borderTopWidth: 1 },
  actions: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

/** The `contentContainerStyle` for a list that is the body of a `Screen`. */
export const CONTENT_STYLE = [styles.centered, styles.content];
