import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import DraftingCompass from "lucide-react-native/icons/drafting-compass";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import House from "lucide-react-native/icons/house";
import Settings from "lucide-react-native/icons/settings";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Column, Row } from "../components/layout";
import { Text } from "../components/text";
import { Touchable } from "../components/touchable";
import { SubjectPicker } from "../features/subjects/components/subject-picker";
import { usePalette } from "../theme/palette-provider";
import { RADII, SIZES, SPACING } from "../theme/tokens";
import type { TabParamList } from "./routes/stack-routes";

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Exercises: Dumbbell,
  Tools: DraftingCompass,
  Settings,
};

function TabLabel({ label, isActive }: { readonly label: string; readonly isActive: boolean }) {
  return (
    <Text
      variant={isActive ? "label" : "caption"}
      tone={isActive ? "primary" : "muted"}
      maxFontSizeMultiplier={1.2}
      style={styles.label}
    >
      {label}
    </Text>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const tabs = state.routes.map(({ name }, index) => {
    const Icon = TAB_ICONS[name as keyof TabParamList];
    const isActive = index === state.index;
    return (
      <Touchable
        key={name}
        aria-current={isActive ? "page" : undefined}
        accessibilityState={{ selected: isActive }}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View style={[styles.iconPill, isActive && { backgroundColor: palette.primaryTint }]}>
          <Icon size={22} color={isActive ? palette.primary : palette.muted} />
        </View>
        <TabLabel label={name} isActive={isActive} />
      </Touchable>
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);
  const barColors = { backgroundColor: palette.card, borderColor: palette.border };

  return (
    <View role="navigation" style={[styles.bar, barColors, { paddingBottom: insets.bottom }]}>
      <Row align="flex-end" style={styles.items}>
        {tabs.slice(0, middleIndex)}
        <Touchable onPress={() => setIsPickerOpen(true)} style={[styles.tab, styles.raisedTab]}>
          <Column
            align="center"
            justify="center"
            style={[styles.circle, { backgroundColor: palette.primary }]}
          >
            <Camera size={24} color={palette.onPrimary} />
          </Column>
          <TabLabel label="Assess" isActive />
        </Touchable>
        {tabs.slice(middleIndex)}
      </Row>
      {isPickerOpen && (
        <SubjectPicker
          onPick={(subjectId) => navigation.navigate("NewSession", { subjectId })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  items: { width: "100%", maxWidth: SIZES.contentMaxWidth, alignSelf: "center" },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  raisedTab: { marginTop: -SPACING.lg, paddingTop: 0 },
  iconPill: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  circle: { width: 54, height: 54, borderRadius: RADII.pill },
  label: { fontSize: 13, lineHeight: 17 },
});
