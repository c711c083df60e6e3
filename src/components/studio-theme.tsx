import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StatusBar } from "react-native";
import { PaletteProvider } from "../theme/palette-provider";
import { STUDIO_PALETTE } from "../theme/palettes";

/** Gives a screen that shows a camera, photo or video the dark palette, whatever the theme. */
export function StudioTheme({ children }: { readonly children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <PaletteProvider palette={STUDIO_PALETTE}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </PaletteProvider>
  );
}
