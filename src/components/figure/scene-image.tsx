import { Image } from "expo-image";
import { useMemo } from "react";
import { usePalette } from "../../theme/palette-provider";
import { RADII } from "../../theme/tokens";
import { drawScene, getSceneBounds } from "./draw-scene";
import { growToAspectRatio } from "./drawing";
import { toSvgMarkup } from "./drawing-markup";
import type { Scene } from "./scene";

interface SceneImageProps {
  /** Redrawn whenever its identity changes. */
  readonly scene: Scene;
  readonly aspectRatio: number;
  /** Omit for a decorative image. */
  readonly label?: string;
}

/** Draws `scene` at the width of its parent. */
export function SceneImage({ scene, aspectRatio, label = "" }: SceneImageProps) {
  const palette = usePalette();
  const source = useMemo(() => {
    const frame = growToAspectRatio(getSceneBounds(scene), aspectRatio);
    const markup = toSvgMarkup([drawScene(scene, frame, palette)], frame);
    // On Android, expo-image decodes every data URI as base64.
    return { uri: `data:image/svg+xml;base64,${btoa(markup)}` };
  }, [scene, aspectRatio, palette]);
  return (
    <Image
      accessible={label !== ""}
      accessibilityLabel={label}
      source={source}
      cachePolicy="none"
      style={{
        width: "100%",
        aspectRatio,
        borderRadius: RADII.field,
        backgroundColor: palette.field,
      }}
    />
  );
}
