import type { ReactNode } from "react";
import type { AccessibilityProps, StyleProp, ViewProps, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

interface TouchableProps extends AccessibilityProps, Pick<ViewProps, "onLayout"> {
  onPress(): void;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A pressable surface with Paper's press feedback. Its role defaults to `button`. */
export function Touchable({ onPress, style, children, ...props }: TouchableProps) {
  return (
    <TouchableRipple
      role="button"
      borderless
      {...props}
      onPress={() => onPress()}
      style={[style, props.disabled && { opacity: 0.45 }]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
