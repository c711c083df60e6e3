import { createContext, type ReactNode, useContext, useMemo } from "react";
import { configureFonts, MD3DarkTheme, MD3LightTheme, ThemeProvider } from "react-native-paper";
import { FONT_FAMILIES } from "../core/drawing/font-families";
import { type Palette, PALETTES } from "./palettes";

const PaletteContext = createContext<Palette>(PALETTES[1]);

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILIES.body, fontWeight: "normal", letterSpacing: 0 },
});

function createPaperTheme(palette: Palette) {
  const baseTheme = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primaryTint,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.field,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outlineVariant: palette.border,
      error: palette.marked,
    },
  };
}

interface PaletteProviderProps {
  readonly palette: Palette;
  readonly children: ReactNode;
}

/** Colours its subtree, both the app's components and Paper's. May be nested. */
export function PaletteProvider({ palette, children }: PaletteProviderProps) {
  const paperTheme = useMemo(() => createPaperTheme(palette), [palette]);
  return (
    <PaletteContext value={palette}>
      <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
