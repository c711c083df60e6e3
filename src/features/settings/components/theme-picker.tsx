import Check from "lucide-react-native/icons/check";
import { StyleSheet } from "react-native";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { PALETTES, THEME_IDS } from "../../../theme/palettes";
import { RADII, SPACING } from "../../../theme/tokens";
import { updateSettings, useSetting } from "../store/settings-store";

export function ThemePicker() {
  const selectedTheme = useSetting("theme");
  return (
    <Row role="radiogroup" aria-label="Theme" gap="sm" wrap>
      {THEME_IDS.map((theme) => {
        const { name, page, border, primary, onPrimary, text } = PALETTES[theme];
        const isSelected = theme === selectedTheme;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            onPress={() => updateSettings({ theme })}
            style={[
              styles.option,
              { backgroundColor: page, borderColor: isSelected ? primary : border },
            ]}
          >
            <Column
              align="center"
              justify="center"
              style={[styles.swatch, { backgroundColor: primary }]}
            >
              {isSelected && <Check size={18} strokeWidth={3} color={onPrimary} />}
            </Column>
            <Text variant="label" maxFontSizeMultiplier={1.2} style={{ color: text }}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: 64,
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 2,
  },
  swatch: { width: 30, height: 30, borderRadius: RADII.pill },
});
