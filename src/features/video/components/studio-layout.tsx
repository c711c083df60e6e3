import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { usePalette } from "../../../theme/palette-provider";
import { RADII, SIZES, SPACING } from "../../../theme/tokens";
import { useIsWide } from "../../../theme/use-is-wide";

interface StudioLayoutProps {
  readonly picture: ReactNode;
  /** The controls, which scroll while the picture stays in view. */
  readonly children: ReactNode;
}

/** A picture above its panel, or beside it on a wide screen. */
export function StudioLayout({ picture, children }: StudioLayoutProps) {
  const isWide = useIsWide();
  const { card } = usePalette();
  return (
    <View style={[styles.layout, isWide && styles.wideLayout]}>
      <View style={[styles.picture, { backgroundColor: card }, isWide && styles.widePicture]}>
        {picture}
      </View>
      <ScrollView
        tabIndex={0}
        style={isWide ? styles.widePanel : styles.panel}
        contentContainerStyle={styles.panelContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, width: "100%", maxWidth: SIZES.wideContentMaxWidth, alignSelf: "center" },
  wideLayout: { flexDirection: "row" },
  picture: { flex: 1, marginHorizontal: SPACING.lg, borderRadius: RADII.card, overflow: "hidden" },
  widePicture: { marginRight: 0, marginVertical: SPACING.md },
  panel: { flexGrow: 0, maxHeight: "54%" },
  widePanel: { flexGrow: 0, width: 440 },
  panelContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
