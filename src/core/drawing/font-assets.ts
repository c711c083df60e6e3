import displayFont from "@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf";
import bodyFont from "@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf";
import bodyStrongFont from "@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf";
import { FONT_FAMILIES } from "./font-families";

/** The bundled font files by family name. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.display]: displayFont,
  [FONT_FAMILIES.body]: bodyFont,
  [FONT_FAMILIES.bodyStrong]: bodyStrongFont,
};
