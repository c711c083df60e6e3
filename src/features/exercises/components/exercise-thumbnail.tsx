import { useMemo } from "react";
import { type DimensionValue, View } from "react-native";
import { SceneImage } from "../../../components/figure/scene-image";
import type { Exercise } from "../domain/exercise";
import { createEndScene } from "../domain/illustration";

interface ExerciseThumbnailProps {
  readonly exercise: Exercise;
  readonly width?: DimensionValue;
  readonly aspectRatio?: number;
}

export function ExerciseThumbnail({
  exercise,
  width = 64,
  aspectRatio = 1,
}: ExerciseThumbnailProps) {
  const scene = useMemo(() => createEndScene(exercise.illustration), [exercise]);
  return (
    <View aria-hidden style={{ width }}>
      <SceneImage scene={scene} aspectRatio={aspectRatio} />
    </View>
  );
}
