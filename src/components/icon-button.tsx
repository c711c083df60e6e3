import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import { usePalette } from "../theme/palette-provider";
import { RADII, SIZES } from "../theme/tokens";
import { Touchable } from "./touchable";

interface IconButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  onPress(): void;
  readonly filled?: boolean;
  readonly disabled?: boolean;
}

export function IconButton({ icon: Icon, label, onPress, filled, disabled }: IconButtonProps) {
  const palette = usePalette();
  const colors = filled
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, colors]}
    >
      <Icon size={SIZES.icon} color={filled ? palette.onPrimary : palette.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.field,
    borderWidth: 1,
  },
});
