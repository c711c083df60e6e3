import type { ReactNode } from "react";
import type { TextProps as NativeTextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";
import { usePalette } from "../theme/palette-provider";
import { TEXT_STYLES } from "../theme/tokens";

export type TextTone = "text" | "muted" | "primary" | "onPrimary" | "normal" | "mild" | "marked";

interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof TEXT_STYLES;
  readonly tone?: TextTone;
  readonly centered?: boolean;
  readonly children: ReactNode;
}

export function Text({ variant = "body", tone = "text", centered, style, ...props }: TextProps) {
  const color = usePalette()[tone];
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...props}
      style={[TEXT_STYLES[variant], { color }, centered && { textAlign: "center" }, style]}
    />
  );
}
