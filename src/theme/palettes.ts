import type { ThemeId } from "../core/model/settings";

export interface Palette {
  readonly name: string;
  readonly isDark: boolean;
  readonly page: string;
  readonly card: string;
  readonly field: string;
  readonly border: string;
  readonly text: string;
  readonly muted: string;
  readonly primary: string;
  readonly primaryTint: string;
  readonly onPrimary: string;
  readonly normal: string;
  readonly normalTint: string;
  readonly mild: string;
  readonly mildTint: string;
  readonly marked: string;
  readonly markedTint: string;
}

const LIGHT_BASE = {
  isDark: false,
  card: "#FFFFFF",
  onPrimary: "#FFFFFF",
  normal: "#046C4E",
  normalTint: "#D9F2E5",
  mild: "#92510A",
  mildTint: "#FDF0DC",
  marked: "#B91C1C",
  markedTint: "#FEE2E2",
};

/** The palette of the camera, the editor and the video screens, in every theme. */
export const STUDIO_PALETTE: Palette = {
  name: "Midnight",
  isDark: true,
  page: "#0A2029",
  card: "#112F3B",
  field: "#1A3C4A",
  border: "#28525F",
  text: "#E6F6FA",
  muted: "#A3C3CE",
  primary: "#4CD7EE",
  primaryTint: "#124352",
  onPrimary: "#062029",
  normal: "#6EE7B7",
  normalTint: "#12453C",
  mild: "#FCD34D",
  mildTint: "#473B17",
  marked: "#FDA4AF",
  markedTint: "#52262F",
};

export const PALETTES: Readonly<Record<ThemeId, Palette>> = {
  1: {
    ...LIGHT_BASE,
    name: "Lagoon",
    page: "#ECFEFF",
    field: "#E8F1F6",
    border: "#B2E9F2",
    text: "#164E63",
    muted: "#426B7A",
    primary: "#0E7490",
    primaryTint: "#D7F5FA",
  },
  2: {
    ...LIGHT_BASE,
    name: "Fern",
    page: "#F2F9EE",
    field: "#EAF1E6",
    border: "#C6E2BA",
    text: "#22412A",
    muted: "#506A55",
    primary: "#356E30",
    primaryTint: "#DFF1D6",
  },
  3: {
    ...LIGHT_BASE,
    name: "Clay",
    page: "#FDF5EE",
    field: "#F5ECE4",
    border: "#EFD5C1",
    text: "#4D2C1E",
    muted: "#785D4F",
    primary: "#A04722",
    primaryTint: "#FBE6D8",
  },
  4: STUDIO_PALETTE,
};

export const THEME_IDS: readonly ThemeId[] = [1, 2, 3, 4];
