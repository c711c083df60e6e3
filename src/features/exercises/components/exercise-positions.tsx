import { useMemo } from "react";
import { SceneImage } from "../../../components/figure/scene-image";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { clamp } from "../../../core/measure/geometry";
import { useIsWide } from "../../../theme/use-is-wide";
import type { Exercise } from "../domain/exercise";
import { createScenePair } from "../domain/illustration";

const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 2.6;
/** On a phone, pictures wider than this go one above the other. */
const STACKING_ASPECT_RATIO = 1.6;

/** The start and end positions of `exercise`, drawn to the same scale. */
export function ExercisePositions({ exercise }: { readonly exercise: Exercise }) {
  const isWide = useIsWide();
  const { focus, startScene, endScene } = useMemo(
    () => createScenePair(exercise.illustration),
    [exercise],
  );
  const aspectRatio = clamp(focus.w / focus.h, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const isStacked = !isWide && aspectRatio > STACKING_ASPECT_RATIO;
  const Stack = isStacked ? Column : Row;
  return (
    <Stack gap="sm">
      {Object.entries({ Start: startScene, End: endScene }).map(([name, scene]) => (
        <Column key={name} gap="xs" fill={!isStacked}>
          <Text aria-hidden variant="label" tone="muted">
            {name}
          </Text>
          <SceneImage
            scene={scene}
            aspectRatio={aspectRatio}
            label={`${name} position: ${exercise.title}`}
          />
        </Column>
      ))}
    </Stack>
  );
}
